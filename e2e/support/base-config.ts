import { execSync } from 'node:child_process';
import path from 'node:path';

import { appPort } from '../../dev/ports';

export const projectRoot = path.resolve(__dirname, '../..');
export const phoneViewport = { width: 390, height: 844 };

const firstBuildTimeout = 10 * 60_000;

function findChromium() {
  if (process.env.CHROMIUM_PATH) return process.env.CHROMIUM_PATH;
  try {
    return execSync(
      'command -v chromium-headless-shell || command -v chromium || command -v chromium-browser',
    )
      .toString()
      .trim();
  } catch {
    throw new Error('chromium is not on PATH: install it, or set CHROMIUM_PATH to its executable');
  }
}

export const browserOptions = {
  baseURL: `http://localhost:${appPort}`,
  viewport: phoneViewport,
  hasTouch: true,
  locale: 'en-GB',
  actionTimeout: 15_000,
  launchOptions: { executablePath: findChromium(), args: ['--disable-gpu'] },
};

/** Uses the preview of a running `npm run dev`, or else exports the preview and serves it. */
export const previewServer = {
  name: 'Preview',
  command: `npx expo export --platform web --output-dir dist && npx sirv dist --single --quiet --port ${appPort}`,
  cwd: path.join(projectRoot, 'dev'),
  port: appPort,
  reuseExistingServer: !process.env.CI,
  timeout: firstBuildTimeout,
};

/** Runs the Go dev entry on an empty database of its own, and points the fixtures at it. */
export function configureApiServer(port, databaseSuffix) {
  process.env.FIXTURE_API_URL = `http://127.0.0.1:${port}`;
  return {
    name: 'Server',
    command: `echo "Compiling. The first build takes a minute or two." >&2 && go run ./dev -reset -suffix ${databaseSuffix}`,
    cwd: path.join(projectRoot, 'server'),
    env: { LISTEN_ADDRESS: `127.0.0.1:${port}` },
    url: `${process.env.FIXTURE_API_URL}/readyz`,
    timeout: firstBuildTimeout,
  };
}
