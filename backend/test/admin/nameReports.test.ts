import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { nameReports } from '../../src/models/nameReport.model.ts';
import { createCustomer } from '../support/customerFactory.ts';
import { MARKUP_TEXT } from './support/adminServer.ts';
import { startGamesAdminServer } from './support/gamesAdminServer.ts';

function createNameReport(context, displayName) {
  const { id: reportedCustomerId, createdAt } = createCustomer(context, { displayName });
  const report = { id: randomUUID(), reportedCustomerId, displayName, status: 'open', createdAt };
  context.database.insert(nameReports).values(report).run();
}

it.each([
  ['Hide', 'Hidden'],
  ['Allow', 'Allowed'],
])('%s moves a reported name to the %s list', async (action, filterLabel) => {
  const { context, submitPage } = await startGamesAdminServer();
  createNameReport(context, 'Rude Name');

  const page = await submitPage('reported-names', `${action} Rude Name`);

  expect((await page.followLink(filterLabel)).getRows('Reported names')).toEqual([
    expect.stringContaining('Rude Name'),
  ]);
});

it('searches reported names', async () => {
  const { context, browser } = await startGamesAdminServer();
  createNameReport(context, 'Rude Name');
  createNameReport(context, 'Spam Link');

  const page = await browser.open('/admin/games/reported-names?search=spam');

  expect(page.getRows('Reported names')).toEqual([expect.stringContaining('Spam Link')]);
});

it('escapes a reported name', async () => {
  const { context, browser } = await startGamesAdminServer();
  createNameReport(context, MARKUP_TEXT);

  const page = await browser.open('/admin/games/reported-names');

  expect(page.text).toContain(MARKUP_TEXT);
  expect(page.$('#injected')).toHaveLength(0);
});
