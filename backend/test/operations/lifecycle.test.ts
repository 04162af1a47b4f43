import { once } from 'node:events';
import { request as createRequest } from 'node:http';
import { describe, expect, it } from 'vitest';
import {
  buildServerVariables,
  LONG_TEST_OPTIONS,
  runEntryPoint,
  startServerProcess,
} from '../support/serverProcess.ts';
import { createTemporaryDirectory } from '../support/temporaryDirectory.ts';

/** Resolves once the server awaits a request's body, to a function that sends it. */
async function startRequest({ origin }) {
  const request = createRequest(`${origin}/api/v1/events`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json', Expect: '100-continue' },
  });
  await once(request, 'continue');
  return async () => {
    const [response] = await once(request.end('{"name":"app_opened"}'), 'response');
    return response.resume();
  };
}

function beginShutdown(server) {
  server.child.kill('SIGTERM');
  return server.waitForLogEntry('server stopping');
}

describe('the production entry', LONG_TEST_OPTIONS, () => {
  it('answers a request in flight after SIGTERM, and exits with code 0', async () => {
    const server = await startServerProcess();
    const finishRequest = await startRequest(server);

    await beginShutdown(server);

    expect((await finishRequest()).statusCode).toBe(204);
    expect(await server.exitStatus).toEqual({ exitCode: 0, signal: null });
  });

  it('keeps draining when SIGTERM is repeated', async () => {
    const server = await startServerProcess();
    const finishRequest = await startRequest(server);
    await beginShutdown(server);

    server.child.kill('SIGTERM');

    expect((await finishRequest()).statusCode).toBe(204);
  });

  it('refuses to start without a secret, and prints no other secret', async () => {
    const { JWT_SECRET, ...variables } = buildServerVariables(createTemporaryDirectory());

    const { exitCode, stderr } = await runEntryPoint('src/server.ts', variables);

    expect(exitCode).toBe(1);
    expect(stderr).toContain('JWT_SECRET');
    expect(stderr).not.toContain(variables.WEBSITE_API_KEY);
  });
});
