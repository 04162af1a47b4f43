import supertest from 'supertest';
import { describe, expect, it } from 'vitest';
import { createSectionRouter } from '../../src/admin/sectionRouter.ts';
import { createAccessToken } from '../../src/services/account/accessToken.service.ts';
import { createCustomer } from '../support/customerFactory.ts';
import { startTestServer } from '../support/testServer.ts';
import { AdminBrowser } from './support/AdminBrowser.ts';
import { startAdminServer } from './support/adminServer.ts';

function listRoutes(router) {
  return router.stack.flatMap(({ route, handle }) => {
    if (!route) return handle.stack ? listRoutes(handle) : [];
    const path = `/admin${route.path.replace(/:\w+/g, 'unknown')}`;
    return Object.keys(route.methods).map((method) => ({ method, path }));
  });
}

const routes = listRoutes(createSectionRouter());

async function listRoutesThatAdmit(origin, headers) {
  const admittingRoutes = [];
  for (const route of routes) {
    const response = await supertest(origin)[route.method](route.path).set(headers);
    if (!response.headers.location?.startsWith('/admin/sign-in')) admittingRoutes.push(route);
  }
  return admittingRoutes;
}

describe('every back office route', () => {
  it('is enumerated from the router', () => {
    expect(routes).toContainEqual({ method: 'get', path: '/admin/' });
    expect(routes).toContainEqual({ method: 'post', path: '/admin/customers/unknown/points' });
  });

  it('refuses a guest', async () => {
    const { origin } = await startTestServer();

    expect(await listRoutesThatAdmit(origin, {})).toEqual([]);
  });

  it('refuses a customer’s access token', async () => {
    const { origin, context } = await startTestServer();
    const Authorization = `Bearer ${createAccessToken(context, createCustomer(context).id)}`;

    expect(await listRoutesThatAdmit(origin, { Authorization })).toEqual([]);
  });

  it('refuses a post without a CSRF token', async () => {
    const { browser } = await startAdminServer();

    for (const { path } of routes.filter(({ method }) => method === 'post')) {
      expect((await browser.post(path)).status, path).toBe(403);
    }
  });

  it('answers unknown ids and empty forms without a server error', async () => {
    const { browser } = await startAdminServer();
    const csrfToken = (await browser.open('/admin')).getFieldValue('csrfToken');

    for (const { method, path } of routes.filter(({ path }) => path !== '/admin/sign-out')) {
      const page = await (method === 'get'
        ? browser.open(path)
        : browser.post(path, { csrfToken }));
      expect(page.status, `${method} ${path}`).toBeLessThan(500);
    }
  });
});

describe('a CSRF token', () => {
  it('does not work in another browser', async () => {
    const { browser, origin } = await startAdminServer();
    const guestPage = await new AdminBrowser(origin).open('/admin/sign-in');

    const page = await browser.post('/admin/sign-out', {
      csrfToken: guestPage.getFieldValue('csrfToken'),
    });

    expect(page.status).toBe(403);
    expect(page.text).toContain('nothing was saved');
  });

  it('is required to sign in', async () => {
    const { origin, staff } = await startAdminServer();

    const page = await new AdminBrowser(origin).post('/admin/sign-in', staff);

    expect(page.status).toBe(403);
    expect(page.heading).toBe('Sign in');
  });
});
