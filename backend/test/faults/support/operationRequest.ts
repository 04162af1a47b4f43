import supertest from 'supertest';
import { buildWebhookHeaders } from '../../website/support/websiteServer.ts';
import { buildValidValue } from './schemaValues.ts';

function buildUrl(operation, parameterValues) {
  let path = operation.path;
  const query = new URLSearchParams();
  for (const { in: location, name, schema, required } of operation.parameters) {
    const value = parameterValues[name] ?? (required ? buildValidValue(schema) : undefined);
    if (value === undefined) continue;
    if (location === 'query') query.set(name, value);
    else path = path.replace(`{${name}}`, encodeURIComponent(value.toWellFormed()));
  }
  return `${path}?${query}`;
}

/**
 * Sends `operation` with valid input, except for what `input` overrides: `method`, `parameters` by
 * name, and `body` or `rawBody` with `contentType`. A webhook is signed with `credential`, and any
 * other operation sends it as a bearer token.
 */
export function sendOperation(origin, operation, credential, input = {}) {
  const {
    method = operation.method,
    parameters = {},
    body = operation.bodySchema && buildValidValue(operation.bodySchema),
    rawBody = JSON.stringify(body),
    contentType = 'application/json',
  } = input;
  const request = supertest(`${origin}/api/v1`)[method](buildUrl(operation, parameters));
  if (credential && operation.isSigned) {
    request.set(buildWebhookHeaders(rawBody, { secret: credential }));
  } else if (credential) {
    request.auth(credential, { type: 'bearer' });
  }

  const file = Object.entries(body ?? {}).find(([, value]) => Buffer.isBuffer(value));
  if (file && !input.rawBody) return request.attach(...file, 'photo.jpg');
  return rawBody === undefined ? request : request.type(contentType).send(rawBody);
}
