// `npm run check:bundles`: exports the production Hermes bundles and checks their size and sources.
import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = 'dist';
const MAX_BUNDLE_BYTES = 6_500_000;
const PLATFORMS = ['ios', 'android'] as const;

type ExportMetadata = { fileMetadata: Record<(typeof PLATFORMS)[number], { bundle: string }> };

function readOutputJson<Content>(fileName: string): Content {
  return JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, fileName), 'utf8'));
}

function checkBundle(fileName: string) {
  const { size } = statSync(path.join(OUTPUT_DIRECTORY, fileName));
  const { sources } = readOutputJson<{ sources: string[] }>(`${fileName}.map`);
  const devSources = sources.filter((source) => /^\/(dev|e2e|src\/testing)\//.test(source));
  console.log(`${fileName}: ${size} bytes from ${sources.length} modules`);

  if (!sources.includes('/src/App.tsx')) throw new Error(`${fileName}.map does not list /src/App.tsx`);
  if (devSources.length > 0) throw new Error(`${fileName} contains ${devSources.join(', ')}`);
  if (size > MAX_BUNDLE_BYTES) throw new Error(`${fileName} exceeds ${MAX_BUNDLE_BYTES} bytes`);
}

execFileSync('npx', ['expo', 'export', '--source-maps', '--output-dir', OUTPUT_DIRECTORY], {
  stdio: 'inherit',
  env: { EXPO_PUBLIC_API_URL: 'https://porchlight.example.org', ...process.env },
});
const { fileMetadata } = readOutputJson<ExportMetadata>('metadata.json');
PLATFORMS.forEach((platform) => checkBundle(fileMetadata[platform].bundle));
