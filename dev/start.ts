// Starts the server, the browser preview and Expo, and stops all three when one of them ends.
import {type ChildProcess, spawn, type SpawnOptions, spawnSync} from 'node:child_process';
import {existsSync} from 'node:fs';
import {connect} from 'node:net';
import {setTimeout as sleep} from 'node:timers/promises';

const EXPO_CLI_PATH = require.resolve('expo/bin/cli');
const POLL_INTERVAL_MS = 250;

const childProcesses: ChildProcess[] = [];

function exitWithMessage(message: string): never {
  console.error(message);
  process.exit(1);
}

function isPortInUse(port: string): Promise<boolean> {
  return new Promise(resolve => {
    const socket = connect(Number(port), 'localhost', () => {
      socket.end();
      resolve(true);
    });
    socket.on('error', () => resolve(false));
  });
}

async function waitForPort(port: string): Promise<void> {
  while (!(await isPortInUse(port))) {
    await sleep(POLL_INTERVAL_MS);
  }
}

function startNodeProcess(nodeArguments: string[], options: SpawnOptions): void {
  const childProcess = spawn(process.execPath, nodeArguments, options);
  childProcess.on('exit', exitCode => process.exit(exitCode ?? 0));
  childProcesses.push(childProcess);
}

async function main(): Promise<void> {
  if (existsSync('.env')) {
    process.loadEnvFile('.env');
  }
  process.env.EXPO_NO_TELEMETRY = '1';
  const {PORT = '3000', EXPO_PORT = '8081', PREVIEW_PORT = '8082'} = process.env;

  if (!existsSync('server/node_modules')) {
    exitWithMessage('The server’s packages are not installed. Run: npm ci --prefix server');
  }
  for (const [name, port] of Object.entries({PORT, EXPO_PORT, PREVIEW_PORT})) {
    if (await isPortInUse(port)) {
      exitWithMessage(`Port ${port} is in use. Stop the process that has it, or set ${name}.`);
    }
  }

  process.on('exit', () => childProcesses.forEach(childProcess => childProcess.kill()));
  process.on('SIGINT', () => process.exit());
  process.on('SIGTERM', () => process.exit());

  console.log('Building the server…');
  const build = spawnSync('npm run --silent build:dev', {
    cwd: 'server',
    shell: true,
    stdio: 'inherit',
  });
  if (build.status !== 0) {
    exitWithMessage('The server did not compile. Fix the errors above.');
  }
  startNodeProcess(['--enable-source-maps', 'build/server/dev/main.js'], {
    cwd: 'server',
    stdio: ['ignore', 'inherit', 'inherit'],
  });
  await waitForPort(PORT);

  startNodeProcess([EXPO_CLI_PATH, 'start', '--localhost', '--port', PREVIEW_PORT], {
    cwd: 'dev/preview',
    env: {...process.env, EXPO_OFFLINE: '1', EXPO_UNSTABLE_HEADLESS: '1'},
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  await waitForPort(PREVIEW_PORT);
  console.log(
    `\nBrowser preview: http://localhost:${PREVIEW_PORT}/${PORT === '3000' ? '' : `?apiPort=${PORT}`}\n`,
  );

  // Expo keeps the terminal for its QR code. Arguments after `npm run dev --` go to it.
  startNodeProcess([EXPO_CLI_PATH, 'start', '--port', EXPO_PORT, ...process.argv.slice(2)], {
    stdio: 'inherit',
  });
}

main();
