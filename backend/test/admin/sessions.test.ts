import { addDays } from 'date-fns/addDays';
import supertest from 'supertest';
import { describe, expect, it } from 'vitest';
import { startTestServer } from '../support/testServer.ts';
import { AdminBrowser } from './support/AdminBrowser.ts';
import { createStaff, startAdminServer } from './support/adminServer.ts';

const NEW_PASSWORD = 'rutilated-quartz-needle';

async function isSignedIn(browser) {
  return (await browser.open('/admin')).heading === 'Home';
}

async function signInOnNewBrowser(origin, staff) {
  const browser = new AdminBrowser(origin);
  await browser.signIn(staff);
  return browser;
}

async function changePassword(browser, currentPassword) {
  const page = await browser.open('/admin/settings/password');
  return page.submit('Change password', { currentPassword, newPassword: NEW_PASSWORD });
}

describe('a staff session', () => {
  it('works on a new server that has the same database', async () => {
    const { browser, context } = await startAdminServer();

    browser.origin = (await startTestServer(context)).origin;

    expect(await isSignedIn(browser)).toBe(true);
  });

  it('cannot be resumed from a copy of its cookie after sign-out', async () => {
    const { origin, staff } = await startAdminServer();
    const homePage = await new AdminBrowser(origin).signIn(staff);
    const cookies = homePage.headers['set-cookie'].map((cookie) => cookie.split(';')[0]);
    const replayCookies = () => supertest(origin).get('/admin').set('Cookie', cookies);
    expect((await replayCookies()).status).toBe(200);

    await homePage.submit('Sign out');

    expect((await replayCookies()).status).toBe(303);
  });

  it('ends after 14 idle days', async () => {
    const { browser, context } = await startAdminServer();

    context.setNow(addDays(context.getNow(), 14));

    expect(await isSignedIn(browser)).toBe(false);
  });

  it('lasts while it is used', async () => {
    const { browser, context } = await startAdminServer();
    context.setNow(addDays(context.getNow(), 10));
    await browser.open('/admin');

    context.setNow(addDays(context.getNow(), 10));

    expect(await isSignedIn(browser)).toBe(true);
  });

  it('can be revoked by a colleague', async () => {
    const { browser, context, origin } = await startAdminServer();
    const colleague = await createStaff(context, { email: 'ash@example.com', name: 'Ash' });
    const colleagueBrowser = await signInOnNewBrowser(origin, colleague);

    const page = await (await browser.open('/admin/settings/staff')).submit('Sign out everywhere');

    expect(page.message).toBe('Ash is signed out on every device.');
    expect(await isSignedIn(colleagueBrowser)).toBe(false);
  });
});

describe('removing a staff account', () => {
  it('ends its sessions and its sign-in', async () => {
    const { browser, context, origin } = await startAdminServer();
    const colleague = await createStaff(context, { email: 'ash@example.com', name: 'Ash' });
    const colleagueBrowser = await signInOnNewBrowser(origin, colleague);

    await (await browser.open('/admin/settings/staff')).submit('Remove');

    expect(await isSignedIn(colleagueBrowser)).toBe(false);
    expect((await colleagueBrowser.signIn(colleague)).status).toBe(401);
  });

  it('is refused for one’s own account', async () => {
    const { browser, staff } = await startAdminServer();
    const csrfToken = (await browser.open('/admin')).getFieldValue('csrfToken');

    const page = await browser.post(`/admin/settings/staff/${staff.id}/remove`, { csrfToken });

    expect(page.message).toBe('Ask a colleague to remove your own account.');
  });
});

describe('changing a password', () => {
  it('replaces the old one', async () => {
    const { browser, origin, staff } = await startAdminServer();

    await changePassword(browser, staff.password);

    const newBrowser = new AdminBrowser(origin);
    expect((await newBrowser.signIn(staff)).status).toBe(401);
    expect((await newBrowser.signIn({ ...staff, password: NEW_PASSWORD })).heading).toBe('Home');
  });

  it('signs out every browser but this one', async () => {
    const { browser, origin, staff } = await startAdminServer();
    const otherBrowser = await signInOnNewBrowser(origin, staff);

    await changePassword(browser, staff.password);

    expect(await isSignedIn(browser)).toBe(true);
    expect(await isSignedIn(otherBrowser)).toBe(false);
  });

  it('requires the current password', async () => {
    const { browser } = await startAdminServer();

    const page = await changePassword(browser, 'incorrect-password');

    expect(page.getFieldError('currentPassword')).toBe('That isn’t your current password.');
  });
});
