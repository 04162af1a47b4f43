import bcrypt from 'bcrypt';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { refreshTokens } from '../../src/models/refreshToken.model.ts';
import { verifyAccessToken } from '../../src/services/account/accessToken.service.ts';
import { createCustomer } from '../support/customerFactory.ts';
import { startTestServer } from '../support/testServer.ts';

const EMAIL = 'rowan@example.com';
const PASSWORD = 'correct password';
const PASSWORD_HASH = bcrypt.hashSync(PASSWORD, 4);

async function startAuthServer(passwordHash = PASSWORD_HASH) {
  const { context, guestClient } = await startTestServer();
  createCustomer(context, { id: 'rowan', email: EMAIL, passwordHash });
  return {
    context,
    signIn: (email = EMAIL, password = PASSWORD) =>
      guestClient.post('/auth/login').send({ email, password }),
    refreshSession: ({ body }) =>
      guestClient.post('/auth/refresh').send({ refreshToken: body.refreshToken }),
    signOut: ({ body }) =>
      guestClient.post('/auth/logout').send({ refreshToken: body.refreshToken }),
  };
}

describe('sign-in', () => {
  it('ignores case and surrounding spaces in the email', async () => {
    const { signIn } = await startAuthServer();

    expect((await signIn(' Rowan@Example.COM ')).body.customer.id).toBe('rowan');
  });

  it.each(['$2a$', '$2y$'])('accepts a %s hash', async (prefix) => {
    const { signIn } = await startAuthServer(prefix + PASSWORD_HASH.slice(4));

    expect((await signIn()).status).toBe(200);
  });

  it('gives an unknown email the same response as a wrong password', async () => {
    const { signIn } = await startAuthServer();

    const unknownEmailResponse = await signIn('nobody@example.com').expect(401);
    const wrongPasswordResponse = await signIn(EMAIL, 'wrong').expect(401);

    expect(unknownEmailResponse.body).toEqual(wrongPasswordResponse.body);
  });

  it('checks an unknown email at the bcrypt cost of real accounts', async () => {
    const { signIn } = await startAuthServer(bcrypt.hashSync(PASSWORD, 5));
    const compareSpy = vi.spyOn(bcrypt, 'compare');
    onTestFinished(() => compareSpy.mockRestore());

    await signIn('nobody@example.com');

    const [, comparedHash] = compareSpy.mock.lastCall;
    expect(bcrypt.getRounds(comparedHash)).toBe(5);
  });

  it('throttles an email after 10 failures', async () => {
    const { signIn } = await startAuthServer();
    for (let index = 0; index < 10; index++) await signIn(EMAIL, 'wrong');

    expect((await signIn()).status).toBe(429);
  });

  it('stays throttled after a refused attempt', async () => {
    const { signIn } = await startAuthServer();
    for (let index = 0; index < 12; index++) await signIn(EMAIL, 'wrong');

    expect((await signIn()).status).toBe(429);
  });

  it('does not count server errors as failures', async () => {
    const { context, signIn } = await startAuthServer();
    context.logger.level = 'silent';
    context.database.$client.pragma('query_only = ON');
    for (let index = 0; index < 10; index++) await signIn().expect(500);
    context.database.$client.pragma('query_only = OFF');

    expect((await signIn()).status).toBe(200);
  });

  it('does not throttle another email at the same address', async () => {
    const { signIn } = await startAuthServer();
    for (let index = 0; index < 11; index++) await signIn('nobody@example.com');

    expect((await signIn()).status).toBe(200);
  });

  it('does not throttle successful sign-ins', async () => {
    const { signIn } = await startAuthServer();
    for (let index = 0; index < 11; index++) await signIn();

    expect((await signIn()).status).toBe(200);
  });
});

describe('tokens', () => {
  it.each([
    ['2027-01-08T12:14:59Z', 'rowan'],
    ['2027-01-08T12:15:00Z', null],
  ])('at %s resolves a noon access token to %s', async (time, expectedCustomerId) => {
    const { context, signIn } = await startAuthServer();
    const { body } = await signIn();

    context.setNow(time);

    expect(verifyAccessToken(context, body.accessToken)).toBe(expectedCustomerId);
  });

  it('stores no refresh token in plain text', async () => {
    const { context, signIn } = await startAuthServer();

    const { body } = await signIn();

    expect(JSON.stringify(context.database.select().from(refreshTokens).get())).not.toContain(
      body.refreshToken,
    );
  });

  it('accepts a refresh token again while its successor is unused', async () => {
    const { signIn, refreshSession } = await startAuthServer();
    const signInResponse = await signIn();
    await refreshSession(signInResponse);

    expect((await refreshSession(signInResponse)).status).toBe(200);
  });

  it('refuses a refresh token once its successor is used', async () => {
    const { signIn, refreshSession } = await startAuthServer();
    const signInResponse = await signIn();
    await refreshSession(await refreshSession(signInResponse));

    expect((await refreshSession(signInResponse)).status).toBe(401);
  });

  it('refuses a refresh token after 90 days', async () => {
    const { context, signIn, refreshSession } = await startAuthServer();
    const signInResponse = await signIn();

    context.setNow('2027-04-09T12:00:00Z');

    expect((await refreshSession(signInResponse)).status).toBe(401);
  });

  it('signs out only the device that asks', async () => {
    const { signIn, refreshSession, signOut } = await startAuthServer();
    const [firstResponse, secondResponse] = [await signIn(), await signIn()];

    await signOut(firstResponse);

    expect((await refreshSession(firstResponse)).status).toBe(401);
    expect((await refreshSession(secondResponse)).status).toBe(200);
  });
});
