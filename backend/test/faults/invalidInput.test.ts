import { describe, expect, it } from 'vitest';
import { createSignedInCustomer, LONG_TEST_OPTIONS } from '../support/serverProcess.ts';
import { createTestContext, startTestServer } from '../support/testServer.ts';
import { sendOperation } from './support/operationRequest.ts';
import { OPERATIONS } from './support/operations.ts';
import {
  buildRandomBytes,
  listExtremeValues,
  listKeywordViolations,
  listMutations,
  listTypeViolations,
} from './support/schemaValues.ts';

const ERROR_BODY = {
  code: expect.stringMatching(/^[A-Z_]+$/),
  message: expect.stringMatching(/\S/),
};

const MALFORMED_BODIES = [
  { rawBody: '{"id":' },
  { rawBody: buildRandomBytes().toString('latin1') },
  { rawBody: '['.repeat(20_000) + ']'.repeat(20_000) },
  { rawBody: '{}', contentType: 'application/json; charset=unknown' },
  { rawBody: '<html></html>', contentType: 'text/html' },
  { rawBody: '--a\r\nContent-Disposition: ', contentType: 'multipart/form-data; boundary=a' },
];

function createCredential(context, { isSigned, requiredScheme }) {
  if (isSigned) return context.environment.WEBSITE_WEBHOOK_SECRET;
  if (requiredScheme === 'websiteApiKey') return context.environment.WEBSITE_API_KEY;
  return createSignedInCustomer(context).accessToken;
}

/** Sends each input with valid credentials, and resolves to the responses. */
async function sendInputs(operation, inputs) {
  const context = createTestContext();
  const credential = createCredential(context, operation);
  let { origin } = await startTestServer(context);
  const responses = [];
  for (const input of inputs) {
    let response = await sendOperation(origin, operation, credential, input);
    if (response.status === 429) {
      // A throttle would answer in place of the validator. A new app starts with empty counters.
      ({ origin } = await startTestServer(context));
      response = await sendOperation(origin, operation, credential, input);
    }
    const label = JSON.stringify(input).slice(0, 500);
    responses.push({ label, status: response.status, body: response.body });
  }
  return responses;
}

/** Returns inputs that each differ from a valid one in a single parameter or body node. */
function listInputs({ parameters, bodySchema }, listValues) {
  const parameterInputs = parameters.flatMap(({ in: location, name, schema }) =>
    listValues(schema)
      // A URL makes every value text, and an empty path segment selects another route.
      .filter(
        (value) =>
          typeof value === 'string' || (schema.type !== 'string' && typeof value === 'number'),
      )
      .filter((value) => value !== '' || location !== 'path')
      .map((value) => ({ parameters: { [name]: String(value) } })),
  );
  const bodies = bodySchema ? listMutations(bodySchema, listValues) : [];
  return [...parameterInputs, ...bodies.map((body) => ({ body }))];
}

function listCases(listOperationInputs) {
  return OPERATIONS.map((operation) => [
    operation.operationId,
    operation,
    listOperationInputs(operation),
  ]).filter(([, , inputs]) => inputs.length > 0);
}

function listViolations(schema) {
  return [...listTypeViolations(schema), ...listKeywordViolations(schema)];
}

describe('input that violates the schema', LONG_TEST_OPTIONS, () => {
  const cases = listCases((operation) => listInputs(operation, listViolations));

  it.each(cases)('gets a 400 from %s', async (_operationId, operation, inputs) => {
    for (const { label, ...response } of await sendInputs(operation, inputs)) {
      expect.soft(response, label).toEqual({ status: 400, body: ERROR_BODY });
    }
  });
});

describe('an extreme value', LONG_TEST_OPTIONS, () => {
  const cases = listCases((operation) => listInputs(operation, listExtremeValues));

  it.each(cases)('gets no 5xx from %s', async (_operationId, operation, inputs) => {
    for (const { label, status, body } of await sendInputs(operation, inputs)) {
      expect.soft(status, label).toBeLessThan(500);
      if (status >= 400) expect.soft(body, label).toEqual(ERROR_BODY);
    }
  });
});

describe('an unsupported method or a malformed body', () => {
  const cases = listCases(({ bodySchema }) => [
    { method: 'purge' },
    ...(bodySchema ? MALFORMED_BODIES : []),
  ]);

  it.each(cases)('gets a 4xx from %s', async (_operationId, operation, inputs) => {
    for (const { label, status, body } of await sendInputs(operation, inputs)) {
      expect.soft(String(status), label).toMatch(/^4/);
      expect.soft(body, label).toEqual(ERROR_BODY);
    }
  });
});
