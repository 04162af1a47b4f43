import { describe, expect, it } from 'vitest';
import { hashPassword } from '../../src/utils/password.ts';
import { createCustomer } from '../support/customerFactory.ts';
import { startTestServer } from '../support/testServer.ts';
import { AdminBrowser } from './support/AdminBrowser.ts';
import { createStaff } from './support/adminServer.ts';

async function startSignedOut() {
  const server = await startTestServer();
  const staff = await createStaff(server.context);
  return { ...server, staff, browser: new AdminBrowser(server.origin) };
}

describe('staff sign-in', () => {
  it('ignores case and spaces around the email', async () => {
    const { browser, staff } = await startSignedOut();

    const page = await browser.signIn({ ...staff, email: ` ${staff.email.toUpperCase()} ` });

    expect(page.heading).toBe('Home');
  });

  it('keeps the email but not the password after a failure', async () => {
    const { browser, staff } = await startSignedOut();

    const page = await browser.signIn({ ...staff, password: 'incorrect-password' });

    expect(page.message).toBe('That email and password don’t match.');
    expect(page.getFieldValue('email')).toBe(staff.email);
    expect(page.html).not.toContain('incorrect-password');
  });

  it('refuses a customer’s email and password', async () => {
    const { browser, context } = await startSignedOut();
    const password = 'customer-password';
    const { email } = createCustomer(context, { passwordHash: await hashPassword(password) });

    expect((await browser.signIn({ email, password })).status).toBe(401);
  });

  it('does not work in the app', async () => {
    const { guestClient, staff } = await startSignedOut();

    expect((await guestClient.post('/auth/login').send(staff)).status).toBe(401);
  });

  it('refuses even the correct password after ten failures', async () => {
    const { browser, staff } = await startSignedOut();
    for (let failureCount = 0; failureCount < 10; failureCount += 1) {
      await browser.signIn({ ...staff, password: 'incorrect-password' });
    }

    const page = await browser.signIn(staff);

    expect(page.status).toBe(429);
    expect(page.message).toBe('Too many tries. Please wait 15 minutes.');
  });

  it('returns to the page that was requested', async () => {
    const { browser, staff } = await startSignedOut();
    const signInPage = await browser.open('/admin/orders?status=paid');

    expect((await signInPage.submit('Sign in', staff)).path).toBe('/admin/orders?status=paid');
  });

  it('ignores a return address that is not a back office path', async () => {
    const { browser, staff, origin } = await startSignedOut();
    const signInPage = await browser.open(`/admin/sign-in?next=${origin}/api/v1/health`);

    expect((await signInPage.submit('Sign in', staff)).path).toBe('/admin');
  });
});
