import { describe, expect, it } from 'vitest';
import { revokeAllStaffSessions } from '../../src/services/staff/staffSession.service.ts';
import { createCrystal } from '../support/crystalFactory.ts';
import { createProduct } from '../support/productFactory.ts';
import { startAdminServer } from './support/adminServer.ts';

async function startServerWithRecords() {
  const server = await startAdminServer();
  createCrystal(server.context);
  createProduct(server.context, { id: 'A1', deliveryName: 'Brazil' });
  return server;
}

describe.each([
  ['/admin/products/A1', 'Save changes', 'title', 'Agate', 'Beryl'],
  ['/admin/crystals/amethyst', 'Save entry', 'summary', 'Purple quartz.', 'Violet quartz.'],
  ['/admin/settings', 'Save settings', 'deliveryNote', 'Free delivery', 'Delivery is £3'],
  [
    '/admin/products/deliveries/Brazil',
    'Save times',
    'publicFrom',
    '2027-02-01T19:00',
    '2027-02-02T19:00',
  ],
])('a form at %s whose record has changed', (path, buttonLabel, name, otherValue, typedValue) => {
  async function submitStaleForm() {
    const { browser } = await startServerWithRecords();
    const stalePage = await browser.open(path);
    await (await browser.open(path)).submit(buttonLabel, { [name]: otherValue });
    return stalePage.submit(buttonLabel, { [name]: typedValue });
  }

  it('does not overwrite the change', async () => {
    const { browser, message } = await submitStaleForm();

    expect(message).toContain('changed while your page was open');
    expect((await browser.open(path)).getFieldValue(name)).toBe(otherValue);
  });

  it('saves what was typed when it is submitted again', async () => {
    const refusedPage = await submitStaleForm();

    const { browser } = await refusedPage.submit(buttonLabel);

    expect((await browser.open(path)).getFieldValue(name)).toBe(typedValue);
  });
});

it('does not move a live session back from a stale form', async () => {
  const { browser } = await startAdminServer();
  const newSessionPage = await browser.open('/admin/live/new');
  const values = { title: 'Friday', startsAt: '2027-02-05T19:00' };
  const deskPage = await newSessionPage.submit('Schedule sale', values);
  const stalePage = await deskPage.followLink('Details');
  await (
    await deskPage.followLink('Details')
  ).submit('Save details', { startsAt: '2027-02-05T20:00' });

  await stalePage.submit('Save details', { title: 'Friday night' });

  expect((await deskPage.followLink('Details')).getFieldValue('startsAt')).toBe('2027-02-05T20:00');
});

it('does not treat a repeated submission as stale', async () => {
  const { browser } = await startServerWithRecords();
  const page = await browser.open('/admin/products/A1');
  await page.submit('Save changes', { title: 'Agate' });

  const { message } = await page.submit('Save changes', { title: 'Agate' });

  expect(message).toBe('Changes saved.');
});

it('says that nothing was saved if the session ended before a submission', async () => {
  const { context, browser, staff } = await startAdminServer();
  const page = await browser.open('/admin/settings');
  revokeAllStaffSessions(context, staff.id);

  const signInPage = await page.submit('Save settings');

  expect(signInPage.text).toContain('that change wasn’t saved');
});
