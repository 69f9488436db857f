// `npm run check:bundles`: exports the production Hermes bundles and checks their size and sources.
import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = 'dist';
const MAX_BUNDLE_BYTES = 6_500_000;
const PLATFORMS = ['ios', 'android'] as const;

type ExportMetadata = { fileMetadata: Record<(typeof PLATFORMS)[number], { bundle: string }> };

function readJson<Content>(filePath: string): Content {
  return JSON.parse(readFileSync(filePath, 'utf8'));
}

/** Returns the path of each platform's bundle. */
function exportBundles(directoryName: string, ...flags: string[]) {
  const directory = path.join(OUTPUT_DIRECTORY, directoryName);
  execFileSync('npx', ['expo', 'export', '--output-dir', directory, ...flags], {
    stdio: 'inherit',
    env: { EXPO_PUBLIC_API_URL: 'https://porchlight.example.org', ...process.env },
  });
  const { fileMetadata } = readJson<ExportMetadata>(path.join(directory, 'metadata.json'));
  return PLATFORMS.map((platform) => path.join(directory, fileMetadata[platform].bundle));
}

function checkSize(bundlePath: string) {
  const { size } = statSync(bundlePath);
  console.log(`${bundlePath}: ${size} bytes`);
  if (size > MAX_BUNDLE_BYTES) throw new Error(`${bundlePath} exceeds ${MAX_BUNDLE_BYTES} bytes`);
}

function checkSources(bundlePath: string) {
  const { sources } = readJson<{ sources: string[] }>(`${bundlePath}.map`);
  const devSources = sources.filter((source) => /^\/(dev|e2e|src\/testing)\//.test(source));
  console.log(`${bundlePath}: ${sources.length} modules`);

  if (!sources.includes('/src/App.tsx')) throw new Error(`${bundlePath}.map does not list /src/App.tsx`);
  if (devSources.length > 0) throw new Error(`${bundlePath} contains ${devSources.join(', ')}`);
}

// A source map moves the debug information out of a bundle, so the size is that of an export without one.
exportBundles('hermes').forEach(checkSize);
exportBundles('sources', '--source-maps', '--no-bytecode').forEach(checkSources);
