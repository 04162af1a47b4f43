import { describe, expect, it } from 'vitest';
import { updateShopSettings } from '../../src/services/shopSettings.service.ts';
import { createProduct } from '../support/productFactory.ts';
import { startGamesServer } from './support/gamesServer.ts';

const NO_PRIZE = { awardedPrize: null, deferredPrizeCount: 0, deferredUntil: null };

describe('earning', () => {
  it('awards nothing on day 6', async () => {
    const { rowan } = await startGamesServer();

    expect(await rowan.syncDates('2027-01-03', '2027-01-08')).toMatchObject(NO_PRIZE);
  });

  it('awards a prize on day 7 that is free in the basket', async () => {
    const { context, rowan } = await startGamesServer();
    const productId = createProduct(context).id;
    updateShopSettings(context, { streakPrizeProductId: productId });
    await rowan.syncDates('2027-01-02', '2027-01-07');

    const { streakDayCount, awardedPrize } = await rowan.syncDates('2027-01-08');
    const response = await rowan.post(`/basket/prizes/${awardedPrize.id}`);

    expect(streakDayCount).toBe(7);
    expect(response.body.lines).toMatchObject([{ productId, source: 'prize', unitPriceMinor: 0 }]);
  });

  it('records the prize without a product when none is in stock', async () => {
    const { context, rowan } = await startGamesServer();
    updateShopSettings(context, { streakPrizeProductId: createProduct(context, { stock: 0 }).id });

    const { awardedPrize } = await rowan.syncDates('2027-01-02', '2027-01-08');

    expect(awardedPrize).toMatchObject({ kind: 'streak7', status: 'awarded', productId: null });
  });

  it('awards a guest who signs in on day 9', async () => {
    const { rowan } = await startGamesServer();

    expect(await rowan.syncDates('2026-12-31', '2027-01-08')).toMatchObject({
      awardedPrize: { kind: 'streak7' },
      deferredPrizeCount: 0,
    });
  });

  it('notifies the customer', async () => {
    const { rowan } = await startGamesServer();

    const { awardedPrize } = await rowan.syncDates('2027-01-02', '2027-01-08');

    const { items } = await rowan.getBody('/me/notifications');
    expect(items).toMatchObject([{ kind: 'prize', targetId: awardedPrize.id }]);
  });

  it.each([
    ['day 14 of the same streak', '2027-01-09', '2027-01-15'],
    ['day 7 of a new streak', '2027-01-10', '2027-01-16'],
  ])('awards again on %s', async (_description, firstDate, lastDate) => {
    const { context, rowan } = await startGamesServer();
    await rowan.syncDates('2027-01-02', '2027-01-08');
    context.setNow(lastDate);

    await rowan.syncDates(firstDate, lastDate);

    expect((await rowan.getBody('/prizes')).items).toHaveLength(2);
  });

  it('awards nothing for a streak that has lapsed', async () => {
    const { rowan } = await startGamesServer();

    expect(await rowan.syncDates('2026-12-01', '2026-12-20')).toMatchObject(NO_PRIZE);
  });

  it('awards once when two devices upload day 7 together', async () => {
    const { rowan } = await startGamesServer();

    await Promise.all([
      rowan.syncDates('2027-01-02', '2027-01-08'),
      rowan.syncDates('2027-01-02', '2027-01-08'),
    ]);

    expect((await rowan.getBody('/prizes')).items).toHaveLength(1);
  });

  it.each([
    ['repeats the streak', '2027-01-02'],
    ['moves day 7 to an earlier date', '2026-12-27'],
  ])('earns nothing more from an upload that %s', async (_description, firstDate) => {
    const { rowan } = await startGamesServer();
    await rowan.syncDates('2027-01-02', '2027-01-08');

    expect(await rowan.syncDates(firstDate, '2027-01-08')).toMatchObject(NO_PRIZE);
  });
});

describe('deferral', () => {
  it('awards one prize of a 21-day history and defers two', async () => {
    const { rowan } = await startGamesServer();

    expect(await rowan.syncDates('2026-12-19', '2027-01-08')).toMatchObject({
      awardedPrize: { kind: 'streak7' },
      deferredPrizeCount: 2,
      deferredUntil: '2027-01-14T12:00:00.000Z',
    });
  });

  it('awards no second prize within 6 days', async () => {
    const { context, rowan } = await startGamesServer();
    await rowan.syncDates('2026-12-26', '2027-01-08');
    context.setNow('2027-01-14T11:59:59Z');

    expect(await rowan.syncDraws([])).toMatchObject({ awardedPrize: null, deferredPrizeCount: 1 });
  });

  it('awards a deferred prize after 6 days, even if the streak has lapsed', async () => {
    const { context, rowan } = await startGamesServer();
    await rowan.syncDates('2026-12-26', '2027-01-08');
    context.setNow('2027-01-14T12:00:00Z');

    expect(await rowan.syncDraws([])).toMatchObject({
      streakDayCount: 0,
      awardedPrize: { kind: 'streak7' },
      deferredPrizeCount: 0,
    });
  });
});
