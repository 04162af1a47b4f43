import express from 'express';
import supertest from 'supertest';
import { expect, it } from 'vitest';
import { createHttpServer } from '../../src/httpServer.ts';
import { startTestServer } from '../support/testServer.ts';

it('gives a request and its response their prototypes before Express receives them', async () => {
  const app = express();
  const prototypes = [];
  const server = createHttpServer(app).prependListener('request', (request, response) => {
    prototypes.push(Object.getPrototypeOf(request), Object.getPrototypeOf(response));
  });

  await supertest(server).get('/');

  expect(prototypes[0]).toBe(app.request);
  expect(prototypes[1]).toBe(app.response);
});

it('forbids a browser to treat an API response as a page', async () => {
  const { guestClient } = await startTestServer();

  const { headers } = await guestClient.get('/health');

  expect(headers).toMatchObject({
    'content-security-policy': "default-src 'none';frame-ancestors 'none'",
    'x-content-type-options': 'nosniff',
  });
});

it.each(['/api/v1/health', '/admin/sign-in'])('does not name the framework at %s', async (path) => {
  const { origin } = await startTestServer();

  const { headers } = await supertest(origin).get(path);

  expect(headers).not.toHaveProperty('x-powered-by');
});
