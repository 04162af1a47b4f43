import { pino } from 'pino';
import supertest from 'supertest';
import { describe, expect, it } from 'vitest';
import { createDevEnvironment } from '../../dev/environment.ts';
import { createTestContext, startTestServer } from '../support/testServer.ts';
import { startAdminServer } from './support/adminServer.ts';

async function getSignInHeaders(publicUrl) {
  const environment = createDevEnvironment({ PUBLIC_URL: publicUrl });
  const { origin } = await startTestServer(createTestContext({ environment }));
  return (await supertest(origin).get('/admin/sign-in')).headers;
}

describe('behind an https proxy', () => {
  it('sets a Secure, HttpOnly, SameSite cookie for /admin only', async () => {
    const [cookie] = (await getSignInHeaders('https://localhost'))['set-cookie'];

    expect(cookie.split('; ')).toEqual(
      expect.arrayContaining(['secure', 'httponly', 'samesite=lax', 'path=/admin']),
    );
  });

  it('upgrades insecure requests', async () => {
    const headers = await getSignInHeaders('https://localhost');

    expect(headers['content-security-policy']).toContain('upgrade-insecure-requests');
  });
});

describe('on plain http', () => {
  it('sets a cookie that is not Secure', async () => {
    const [cookie] = (await getSignInHeaders('http://localhost'))['set-cookie'];

    expect(cookie.split('; ')).not.toContain('secure');
  });

  it('does not upgrade requests to https', async () => {
    const headers = await getSignInHeaders('http://localhost');

    expect(headers['content-security-policy']).not.toContain('upgrade-insecure-requests');
  });
});

describe('a back office page', () => {
  it('is never cached', async () => {
    const { browser } = await startAdminServer();

    expect((await browser.open('/admin')).headers['cache-control']).toBe('no-store');
  });

  it('links only to assets that this server has', async () => {
    const { browser, origin } = await startAdminServer();
    const assets = (await browser.open('/admin')).$('link, script').toArray();

    expect(assets).not.toHaveLength(0);
    for (const url of assets.map(({ attribs }) => attribs.href ?? attribs.src)) {
      expect((await supertest(origin).get(url)).status, url).toBe(200);
    }
  });

  it('shows a flash message once', async () => {
    const { browser } = await startAdminServer();
    await (await browser.open('/admin/settings')).submit('Save settings');

    expect((await browser.open('/admin/settings')).message).toBe('');
  });

  it('explains an unknown address', async () => {
    const { browser } = await startAdminServer();

    const page = await browser.open('/admin/unknown');

    expect(page.status).toBe(404);
    expect(page.heading).toBe('Not found');
  });

  it('hides the cause of a server error', async () => {
    const context = createTestContext({ logger: pino({ level: 'silent' }) });
    const { browser } = await startAdminServer(context);
    context.database.$client.close();

    const page = await browser.open('/admin');

    expect(page.status).toBe(500);
    expect(page.heading).toBe('Something went wrong');
    expect(page.text).not.toContain('database');
  });
});
