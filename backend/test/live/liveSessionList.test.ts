import { describe, expect, it } from 'vitest';
import { createCustomer } from '../support/customerFactory.ts';
import { createEndedLiveSession, createLiveSession } from '../support/liveSessionFactory.ts';
import { createEarlyAccessProduct, createProduct } from '../support/productFactory.ts';
import { startTestServer, TEST_START_TIME } from '../support/testServer.ts';

const replayUrl = 'https://video.example.com/replay';

function getIds(items) {
  return items.map(({ id }) => id);
}

describe('GET /live/next', () => {
  it('returns null when every session has ended or is cancelled', async () => {
    const { context, guestClient } = await startTestServer();
    createEndedLiveSession(context);
    createLiveSession(context, { status: 'cancelled' });

    await guestClient.get('/live/next').expect(200, 'null');
  });

  it('returns the earliest session with the server’s time', async () => {
    const { context, guestClient } = await startTestServer();
    createLiveSession(context, { startsAt: '2027-01-15T19:00:00.000Z' });
    const session = createLiveSession(context, { watchUrl: 'https://video.example.com/live' });

    const { body } = await guestClient.get('/live/next');

    expect(body).toEqual({ ...session, serverTime: TEST_START_TIME });
  });

  it('keeps returning a session whose start time has passed', async () => {
    const { context, guestClient } = await startTestServer();
    const session = createLiveSession(context, { startsAt: '2027-01-08T06:01:00.000Z' });

    expect((await guestClient.get('/live/next')).body.id).toBe(session.id);
  });

  it('omits a session after six hours, before the job has ended it', async () => {
    const { context, guestClient } = await startTestServer();
    createLiveSession(context, { status: 'live', startsAt: '2027-01-08T06:00:00.000Z' });

    await guestClient.get('/live/next').expect(200, 'null');
  });

  it('prefers a started session to an earlier one that never started', async () => {
    const { context, guestClient } = await startTestServer();
    createLiveSession(context, { startsAt: '2027-01-08T10:00:00.000Z' });
    const session = createLiveSession(context, { status: 'live', startsAt: TEST_START_TIME });

    expect((await guestClient.get('/live/next')).body.id).toBe(session.id);
  });
});

describe('GET /live/upcoming', () => {
  it('lists the scheduled sessions by start time', async () => {
    const { context, guestClient } = await startTestServer();
    const laterSession = createLiveSession(context, { startsAt: '2027-01-15T19:00:00.000Z' });
    const earlierSession = createLiveSession(context, { startsAt: '2027-01-09T19:00:00.000Z' });
    createLiveSession(context, { status: 'cancelled' });

    const { body } = await guestClient.get('/live/upcoming');

    expect(body.items).toEqual([earlierSession, laterSession]);
  });
});

describe('GET /live/last', () => {
  it('returns null until a session has ended', async () => {
    const { context, guestClient } = await startTestServer();
    createLiveSession(context, { status: 'live' });
    createEndedLiveSession(context, { status: 'cancelled' });

    await guestClient.get('/live/last').expect(200, 'null');
  });

  it('returns the latest session’s featured products in the order staff chose', async () => {
    const { context, guestClient } = await startTestServer();
    const featuredProductIds = ['b', 'c', 'a'].map((id) => createProduct(context, { id }).id);
    createEndedLiveSession(context, { featuredProductIds });
    createEndedLiveSession(context, { startsAt: '2027-01-01T19:00:00.000Z' });

    const { body } = await guestClient.get('/live/last');

    expect(getIds(body.featuredProducts)).toEqual(['b', 'c', 'a']);
  });

  it('shows a customer an early-access product', async () => {
    const { context, createCustomerClient } = await startTestServer();
    const product = createEarlyAccessProduct(context);
    createEndedLiveSession(context, { featuredProductIds: [product.id] });

    const { body } = await createCustomerClient(createCustomer(context)).get('/live/last');

    expect(getIds(body.featuredProducts)).toEqual([product.id]);
  });
});

describe('GET /live/replays', () => {
  it('lists only ended sessions that have a replay, newest first', async () => {
    const { context, guestClient } = await startTestServer();
    createEndedLiveSession(context, {
      id: 'older',
      replayUrl,
      startsAt: '2027-01-01T19:00:00.000Z',
    });
    createEndedLiveSession(context, { id: 'newer', replayUrl });
    createEndedLiveSession(context);
    createLiveSession(context, { replayUrl });

    const { body } = await guestClient.get('/live/replays');

    expect(getIds(body.items)).toEqual(['newer', 'older']);
  });

  it('pages through sessions that share a start time', async () => {
    const { context, guestClient } = await startTestServer();
    const sessions = Array.from({ length: 20 }, () =>
      createEndedLiveSession(context, { replayUrl }),
    );

    const { body: firstPage } = await guestClient.get('/live/replays');
    const { body: lastPage } = await guestClient.get(
      `/live/replays?cursor=${firstPage.nextCursor}`,
    );

    expect(getIds([...firstPage.items, ...lastPage.items]).sort()).toEqual(getIds(sessions).sort());
    expect(lastPage.nextCursor).toBeNull();
  });

  it('takes its cover from the first visible featured product', async () => {
    const { context, guestClient } = await startTestServer();
    const products = [
      createEarlyAccessProduct(context),
      createProduct(context, { title: 'Geode' }),
    ];
    createEndedLiveSession(context, { replayUrl, featuredProductIds: getIds(products) });

    const { body } = await guestClient.get('/live/replays');

    expect(body.items[0].coverProduct).toEqual({
      title: 'Geode',
      crystalId: null,
      thumbnailUrl: null,
    });
  });

  it('refuses a malformed cursor', async () => {
    const { guestClient } = await startTestServer();

    await guestClient.get('/live/replays?cursor=malformed').expect(400);
  });
});

it.each(['/live/next', '/live/upcoming', '/live/last', '/live/replays'])(
  'hides an early-access product from a guest at %s',
  async (path) => {
    const { context, guestClient } = await startTestServer();
    const product = createEarlyAccessProduct(context);
    createLiveSession(context, { featuredProductIds: [product.id] });
    createEndedLiveSession(context, { featuredProductIds: [product.id], replayUrl });

    const response = await guestClient.get(path).expect(200, /featuredProductIds/);

    expect(response.text).not.toContain(product.id);
  },
);
