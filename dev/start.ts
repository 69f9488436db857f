// `npm run dev`: starts the Go dev entry, seeds an empty database and starts Expo.
import { spawn, type SpawnOptions, spawnSync } from 'node:child_process';
import { parseArgs } from 'node:util';
import waitOn from 'wait-on';

import { apiPort, appPort } from './ports';
import seedCommunity from './seed';

const { values: flags } = parseArgs({
  options: { reset: { type: 'boolean', default: false }, empty: { type: 'boolean', default: false } },
});

/** Starts a process whose lifetime is tied to this one: when either exits, so does the other. */
function startProcess(command: string, args: string[], options?: SpawnOptions) {
  const child = spawn(command, args, {
    stdio: 'inherit',
    env: { ...process.env, EXPO_PUBLIC_API_PORT: String(apiPort) },
    ...options,
  });
  child.on('exit', (exitCode) => process.exit(exitCode ?? 0));
  process.on('exit', () => child.kill());
  return child;
}

function buildServer() {
  console.log('Compiling the server. The first build takes a minute or two.');
  const { status, error } = spawnSync('go', ['-C', 'server', 'build', '-o', '.data/', './dev'], {
    stdio: 'inherit',
  });
  if (status !== 0) throw new Error(`go build failed: ${error?.message ?? `exit code ${status}`}`);
}

async function startDevelopment() {
  process.on('SIGINT', () => process.exit(0));
  process.on('SIGTERM', () => process.exit(0));

  buildServer();
  const { stdout: emailLog } = startProcess('.data/dev', [`-reset=${flags.reset}`], {
    cwd: 'server',
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  emailLog?.resume(); // Discards the emails that the seed causes.
  await waitOn({ resources: [`http-get://127.0.0.1:${apiPort}/readyz`], proxy: false });
  if (!flags.empty) await seedCommunity();
  emailLog?.pipe(process.stdout);

  console.log(
    `\nOpen http://localhost:${appPort} at phone width, and choose a member under "Test logins".\n`,
  );
  const expoCommand = ['start', 'dev', '--dev-client', '--port', String(appPort)];
  startProcess(process.execPath, [require.resolve('expo/bin/cli'), ...expoCommand]);
}

startDevelopment().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
