import { describe, expect, it } from 'vitest';
import { startLiveSession } from '../../src/services/live/liveSession.service.ts';
import { createEndedLiveSession, createLiveSession } from '../support/liveSessionFactory.ts';
import { createProduct } from '../support/productFactory.ts';
import { listAuditDescriptions, startAdminServer } from './support/adminServer.ts';

async function scheduleSession(browser, changes) {
  const page = await browser.open('/admin/live/new');
  return page.submit('Schedule sale', {
    title: 'Agate night',
    startsAt: '2027-07-02T19:00',
    ...changes,
  });
}

describe('scheduling a live session', () => {
  it('reads and shows its start in London time', async () => {
    const { browser, guestClient } = await startAdminServer();

    const page = await scheduleSession(browser, { startsAt: '2027-07-02T19:00' });

    expect(page.message).toBe('Scheduled “Agate night” for Fri 2 Jul 2027, 7 pm.');
    expect((await guestClient.get('/live/next')).body.startsAt).toBe('2027-07-02T18:00:00.000Z');
  });

  it.each([
    ['startsAt', '2026-07-02T19:00', 'That start time has passed'],
    ['startsAt', '2027-03-28T01:30', 'The clocks go forward'],
    ['title', 'Healing stones', 'reads as a health claim'],
    ['watchUrl', 'video.example/live', 'starts with https://'],
  ])('marks %s when it is "%s"', async (name, value, expectedError) => {
    const { browser } = await startAdminServer();

    const page = await scheduleSession(browser, { [name]: value });

    expect(page.getFieldError(name)).toContain(expectedError);
    expect(page.getFieldValue(name)).toBe(value);
  });
});

describe('a scheduled live session', () => {
  async function openDetails() {
    const server = await startAdminServer();
    const session = createLiveSession(server.context);
    const detailsPage = await server.browser.open(`/admin/live/${session.id}/details`);
    return { ...server, session, detailsPage };
  }

  it('can be moved', async () => {
    const { detailsPage, guestClient } = await openDetails();

    await detailsPage.submit('Save details', { startsAt: '2027-01-15T20:30' });

    expect((await guestClient.get('/live/next')).body.startsAt).toBe('2027-01-15T20:30:00.000Z');
  });

  it('is not moved by a page that was opened before it started', async () => {
    const { context, session, detailsPage } = await openDetails();
    startLiveSession(context, session.id);

    const page = await detailsPage.submit('Save details', { title: 'Agate night' });

    expect(page.message).toContain('changed while your page was open');
    expect((await page.submit('Save details')).heading).toBe('Agate night');
  });

  it('can be started', async () => {
    const { detailsPage, guestClient } = await openDetails();

    await detailsPage.submit('Start now');

    expect((await guestClient.get('/live/next')).body.status).toBe('live');
  });

  it('can be ended once it is on', async () => {
    const { session, detailsPage, guestClient } = await openDetails();

    await (await detailsPage.submit('Start now')).submit('End sale');

    expect((await guestClient.get('/live/last')).body.id).toBe(session.id);
  });

  it('can be cancelled', async () => {
    const { browser, detailsPage, guestClient } = await openDetails();

    await detailsPage.submit('Cancel sale');

    expect((await guestClient.get('/live/upcoming')).body.items).toEqual([]);
    expect((await browser.open('/admin/live')).getRows('Past sales')[0]).toContain('Cancelled');
  });
});

describe('an ended live session', () => {
  async function openFeatured(featuredProductIds) {
    const { context, browser, guestClient } = await startAdminServer();
    for (const id of ['agate', 'beryl', 'citrine']) createProduct(context, { id, title: id });
    const session = createEndedLiveSession(context, { featuredProductIds });
    return {
      featuredPage: await browser.open(`/admin/live/${session.id}/featured`),
      listFeaturedIds: async () => (await guestClient.get('/live/last')).body.featuredProductIds,
    };
  }

  it('takes a replay link', async () => {
    const { browser, context, guestClient } = await startAdminServer();
    createEndedLiveSession(context);
    const detailsPage = await (await browser.open('/admin/live')).followLink('Add replay');

    await detailsPage.submit('Save details', { replayUrl: 'https://video.example/1' });

    const { body } = await guestClient.get('/live/replays');
    expect(body.items).toMatchObject([{ replayUrl: 'https://video.example/1' }]);
  });

  it('features the ticked products', async () => {
    const { featuredPage, listFeaturedIds } = await openFeatured(['agate']);

    await featuredPage.submit('Feature ticked pieces', { productIds: ['beryl', 'citrine'] });

    expect(await listFeaturedIds()).toEqual(['agate', 'beryl', 'citrine']);
  });

  it('moves a featured product to the front', async () => {
    const { featuredPage, listFeaturedIds } = await openFeatured(['agate', 'beryl']);

    await featuredPage.submit('Put beryl first');

    expect(await listFeaturedIds()).toEqual(['beryl', 'agate']);
  });

  it('removes one featured product and keeps one added since the page opened', async () => {
    const { featuredPage, listFeaturedIds } = await openFeatured(['agate']);
    await featuredPage.submit('Feature ticked pieces', { productIds: 'beryl' });

    await featuredPage.submit('Remove agate');

    expect(await listFeaturedIds()).toEqual(['beryl']);
  });
});

it('audits a change to the featured products', async () => {
  const { context, browser } = await startAdminServer();
  const session = createLiveSession(context, { title: 'Agate night' });
  const product = createProduct(context);
  const page = await browser.open(`/admin/live/${session.id}/featured`);

  await page.submit('Feature ticked pieces', { productIds: product.id });

  expect(listAuditDescriptions(context)).toEqual(['Changed the featured pieces of “Agate night”']);
});
