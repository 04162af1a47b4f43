import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import supertest from 'supertest';
import { onTestFinished } from 'vitest';
import { createAppContext } from '../../src/config/context.ts';
import { parseEnvironment } from '../../src/config/environment.ts';
import { BACKEND_DIRECTORY } from '../../src/config/paths.ts';
import { createAccessToken } from '../../src/services/account/accessToken.service.ts';
import { buildWebhookHeaders } from '../website/support/websiteServer.ts';
import { createCustomer } from './customerFactory.ts';
import { createTemporaryDirectory } from './temporaryDirectory.ts';

/** Generous enough for a saturated machine. No test waits for it to elapse. */
export const LONG_TEST_OPTIONS = { timeout: 300_000 };

export function buildServerVariables(dataDirectory) {
  return {
    HOST: '127.0.0.1',
    PORT: '0',
    DATA_DIRECTORY: dataDirectory,
    PUBLIC_URL: 'http://127.0.0.1',
    JWT_SECRET: 'a'.repeat(32),
    WEBSITE_URL: 'http://127.0.0.1',
    WEBSITE_WEBHOOK_SECRET: 'b'.repeat(32),
    WEBSITE_API_KEY: 'c'.repeat(32),
  };
}

/** Returns a production AppContext, which follows the system clock. */
export function createDiskContext(dataDirectory = createTemporaryDirectory()) {
  const variables = { ...buildServerVariables(dataDirectory), LOG_LEVEL: 'error' };
  const context = createAppContext(parseEnvironment(variables));
  onTestFinished(() => {
    context.database.$client.close();
  });
  return context;
}

/** Runs `seed` on a new data directory, and closes it so that a server is its only user. */
export function createDataDirectory(seed) {
  const context = createDiskContext();
  const fixtures = context.database.$client.transaction(seed)(context);
  context.database.$client.close();
  return { dataDirectory: context.environment.DATA_DIRECTORY, ...fixtures };
}

export function createSignedInCustomer(context) {
  const { id } = createCustomer(context);
  return { id, accessToken: createAccessToken(context, id) };
}

/** Runs an entry point to completion, with no environment variable but `variables`. */
export function runEntryPoint(entryPath, variables, args = []) {
  return new Promise((resolve) => {
    const child = execFile(
      process.execPath,
      ['--import', 'tsx', entryPath, ...args],
      { cwd: BACKEND_DIRECTORY, env: variables },
      (_error, stdout, stderr) => resolve({ exitCode: child.exitCode, stdout, stderr }),
    );
    onTestFinished(() => {
      child.kill('SIGKILL');
    });
  });
}

function createApiClients(origin, { WEBSITE_WEBHOOK_SECRET: secret }) {
  const createClient = () => supertest.agent(`${origin}/api/v1`);
  return {
    guestClient: createClient(),
    createCustomerClient: ({ accessToken }) => createClient().auth(accessToken, { type: 'bearer' }),
    payOrder: (orderId) => {
      const body = JSON.stringify({ type: 'order.paid', timestamp: new Date(), data: { orderId } });
      const headers = buildWebhookHeaders(body, { secret });
      return createClient().post('/website/webhooks').set(headers).send(body).expect(200);
    },
  };
}

/** Runs the production entry as a child process on a loopback port until the test ends. */
export async function startServerProcess(dataDirectory = createTemporaryDirectory()) {
  const variables = buildServerVariables(dataDirectory);
  const child = spawn(process.execPath, ['--import', 'tsx', 'src/server.ts'], {
    cwd: BACKEND_DIRECTORY,
    env: variables,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exitStatus = once(child, 'close').then(([exitCode, signal]) => ({ exitCode, signal }));
  onTestFinished(async () => {
    child.kill('SIGKILL');
    await exitStatus;
  });

  const logLines = createInterface({ input: child.stdout });
  const waitForLogEntry = (message) =>
    new Promise((resolve, reject) => {
      logLines.on('line', (line) => line.includes(message) && resolve(JSON.parse(line)));
      logLines.on('close', () => reject(new Error(`server exited before logging "${message}"`)));
    });

  const { port } = await waitForLogEntry('server listening');
  const origin = `http://127.0.0.1:${port}`;
  return { child, exitStatus, waitForLogEntry, origin, ...createApiClients(origin, variables) };
}
