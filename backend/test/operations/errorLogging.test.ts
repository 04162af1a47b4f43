import { DrizzleQueryError } from 'drizzle-orm/errors';
import { describe, expect, it } from 'vitest';
import { createLogger } from '../../src/config/logger.ts';
import { createTestContext } from '../support/testServer.ts';
import { buildCustomerEvent, buildOrderImportEvent } from '../website/support/eventFactory.ts';
import { startWebsiteServer } from '../website/support/websiteServer.ts';

const EMAIL = 'wren@example.com';

function createRecordingLogger() {
  const lines = [];
  const logger = createLogger('debug', { write: (line) => lines.push(line) });
  return { logger, getLogText: () => lines.join('') };
}

function logError(error) {
  const { logger, getLogText } = createRecordingLogger();
  logger.error({ err: error }, 'job failed');
  return getLogText();
}

async function startLoggedServer() {
  const { logger, getLogText } = createRecordingLogger();
  return { ...(await startWebsiteServer(createTestContext({ logger }))), getLogText };
}

describe('a logged error', () => {
  it.each([
    ['Drizzle’s query parameters', new DrizzleQueryError('select ?', [EMAIL], new Error())],
    ['its message', new SyntaxError(`"${EMAIL}" is not valid JSON`)],
    ['a message that resembles a stack frame', new Error(`notes\n    at ${EMAIL}`)],
    ['a property', Object.assign(new Error(), { body: EMAIL })],
    ['its cause', new Error('failed', { cause: new Error(EMAIL) })],
    ['a thrown string', EMAIL],
  ])('omits personal data in %s', (_location, error) => {
    expect(logError(error)).not.toContain(EMAIL);
  });

  it('has its type and the line that threw it', () => {
    const { err } = JSON.parse(logError(new RangeError(EMAIL)));

    expect(err.type).toBe('RangeError');
    expect(err.stackFrames[0]).toMatch(/errorLogging\.test\.ts:\d+/);
  });
});

describe('the log', () => {
  it('has the reason that a query failed, without its values', async () => {
    const { context, sendWebhook, getLogText } = await startLoggedServer();
    context.database.$client.exec('create unique index names on customers (display_name)');
    await sendWebhook(buildCustomerEvent({ id: 'rowan' })).expect(200);

    await sendWebhook(buildCustomerEvent({ email: EMAIL })).expect(500);

    expect(getLogText()).toContain('UNIQUE constraint failed: customers.display_name');
    expect(getLogText()).not.toMatch(/wren@|Wren|\$2b\$/);
  });

  it('has no customer id from a refused deferred webhook', async () => {
    const { deliverEvents, getLogText } = await startLoggedServer();

    await deliverEvents(
      buildOrderImportEvent({ customerId: 'customer-2' }),
      buildCustomerEvent({ id: 'customer-1' }),
      buildOrderImportEvent({ customerId: 'customer-1' }),
      buildCustomerEvent({ id: 'customer-2' }),
    );

    expect(getLogText()).toContain('ORDER_ID_CONFLICT');
    expect(getLogText()).not.toContain('customer-2');
  });
});
