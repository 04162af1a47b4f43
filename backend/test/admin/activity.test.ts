import { describe, expect, it } from 'vitest';
import { customers } from '../../src/models/customer.model.ts';
import { createCustomer } from '../support/customerFactory.ts';
import { startAdminServer } from './support/adminServer.ts';

/** Fern adds points for Rowan and then saves the settings. */
async function startWithActivity() {
  const { browser, context } = await startAdminServer();
  const customer = createCustomer(context, { displayName: 'Rowan' });
  const customerPage = await browser.open(`/admin/customers/${customer.id}`);
  await customerPage.submit('Adjust points', { pointCount: '50', reason: 'Late parcel' });
  await (await browser.open('/admin/settings')).submit('Save settings');
  return { browser, context };
}

describe('the activity page', () => {
  it('says who changed what, for whom and when, newest first', async () => {
    const { browser } = await startWithActivity();

    expect((await browser.open('/admin/activity')).getRows('Activity')).toEqual([
      'Changed the shop settings Settings Fern Fri 8 Jan 2027, 12 pm',
      'Added 50 points: Late parcel Rowan Points Fern Fri 8 Jan 2027, 12 pm',
    ]);
  });

  it.each(['category=points', 'search=rowan', 'search=parcel'])('narrows to ?%s', async (query) => {
    const { browser } = await startWithActivity();

    const page = await browser.open(`/admin/activity?${query}`);

    expect(page.getRows('Activity')).toEqual([expect.stringContaining('Added 50 points')]);
  });

  it('keeps an entry but not the name of a deleted customer', async () => {
    const { browser, context } = await startWithActivity();
    context.database.delete(customers).run();

    const { text } = await browser.open('/admin/activity');

    expect(text).toContain('Added 50 points');
    expect(text).not.toContain('Rowan');
  });
});
