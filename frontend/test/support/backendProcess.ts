import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { reservePortPair } from './portReservation';

const BACKEND_DIRECTORY = path.resolve(__dirname, '../../../backend');

function waitUntilListening(childProcess) {
  return new Promise((resolve, reject) => {
    createInterface(childProcess.stdout).on('line', (line) => {
      if (line.includes('server listening')) resolve();
      if (line.includes('"err":')) process.stderr.write(`${line}\n`);
    });
    childProcess.once('exit', (exitCode) =>
      reject(new Error(`backend exited with code ${exitCode}`)),
    );
  });
}

/**
 * Runs the backend's dev entry on reserved ports, with sample data in a temporary directory.
 * `stop` and `start` keep the ports and the data; `dispose` releases both.
 */
export async function startBackendProcess(variables = {}) {
  const portReservation = await reservePortPair();
  const [port, websitePort] = portReservation.ports;
  const serverUrl = `http://localhost:${port}`;
  const env = {
    ...process.env,
    PORT: String(port),
    PUBLIC_URL: serverUrl,
    WEBSITE_URL: `http://localhost:${websitePort}`,
    DATA_DIRECTORY: mkdtempSync(path.join(tmpdir(), 'fernstone-')),
    PHOTO_DIRECTORY: '',
    LOG_LEVEL: 'info',
    ...variables,
  };
  let childProcess;
  let exitPromise;

  const backend = {
    serverUrl,
    apiBaseUrl: `${serverUrl}/api/v1`,
    websiteUrl: env.WEBSITE_URL,
    async start() {
      childProcess = spawn(process.execPath, ['--import', 'tsx', 'dev/server.ts'], {
        cwd: BACKEND_DIRECTORY,
        env,
        stdio: ['ignore', 'pipe', 'inherit'],
      });
      exitPromise = once(childProcess, 'exit');
      await waitUntilListening(childProcess);
    },
    async stop() {
      childProcess.kill();
      await exitPromise;
    },
    async dispose() {
      await backend.stop();
      await portReservation.release();
      rmSync(env.DATA_DIRECTORY, { recursive: true, force: true });
    },
  };
  await backend.start();
  return backend;
}
