import { listAuditEntries } from '../../../src/services/staff/audit.service.ts';
import { createStaffAccount } from '../../../src/services/staff/staff.service.ts';
import { DEFAULT_LIST_QUERY } from '../../../src/utils/numberedPage.ts';
import { startTestServer } from '../../support/testServer.ts';
import { AdminBrowser } from './AdminBrowser.ts';

/** Text that adds an element with the id "injected" to any page that fails to escape it. */
export const MARKUP_TEXT = '"></textarea><b id="injected">x</b>';

export async function createStaff(context, overrides = {}) {
  const account = { email: 'fern@example.com', name: 'Fern', password: 'smoky-quartz-point' };
  Object.assign(account, overrides);
  return { ...account, ...(await createStaffAccount(context, account)) };
}

/** As `startTestServer`, with a `browser` in which `staff` is signed in. */
export async function startAdminServer(context) {
  const server = await startTestServer(context);
  const staff = await createStaff(server.context);
  const browser = new AdminBrowser(server.origin);
  await browser.signIn(staff);
  return { ...server, staff, browser };
}

/** Lists newest first. */
export function listAuditDescriptions(context, category) {
  const { items } = listAuditEntries(context, DEFAULT_LIST_QUERY, category);
  return items.map((entry) => entry.description);
}
