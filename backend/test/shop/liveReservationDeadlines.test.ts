import { describe, expect, it } from 'vitest';
import { requireLiveReservation } from '../../src/services/live/liveReservation.service.ts';
import { extendLiveReservation } from '../../src/services/live/liveReservationStaff.service.ts';
import { endLiveSession } from '../../src/services/live/liveSession.service.ts';
import { updateShopSettings } from '../../src/services/shopSettings.service.ts';
import { getAvailableStock } from '../../src/services/stock/stock.service.ts';
import { createLiveReservation } from '../support/liveReservationFactory.ts';
import { createEndedLiveSession, createLiveSession } from '../support/liveSessionFactory.ts';
import { createProduct } from '../support/productFactory.ts';
import { createTestContext, TEST_START_TIME } from '../support/testServer.ts';
import { advanceTime } from './support/shopState.ts';

/** The session went live at noon on 8 January, and the reservation has the product's only unit. */
function createReservationDuringSession(settings = {}) {
  const context = createTestContext();
  updateShopSettings(context, settings);
  const session = createLiveSession(context, { startsAt: TEST_START_TIME, status: 'live' });
  const product = createProduct(context, { stock: 1 });
  const { id } = createLiveReservation(context, product, {
    liveSessionId: session.id,
    chatHandle: 'luna',
  });
  return {
    context,
    session,
    product,
    id,
    getDeadline: () => requireLiveReservation(context, id).expiresAt,
  };
}

describe('a live reservation’s deadline', () => {
  it('is 24 hours after the session ends', () => {
    const { context, session, getDeadline } = createReservationDuringSession();
    advanceTime(context, { hours: 2 });

    endLiveSession(context, session.id);

    expect(getDeadline()).toBe('2027-01-09T14:00:00.000Z');
  });

  it('follows the shop’s setting', () => {
    const { getDeadline } = createReservationDuringSession({ liveReservationHours: 48 });

    expect(getDeadline()).toBe('2027-01-10T12:00:00.000Z');
  });

  it('returns the unit to sale when it passes', () => {
    const { context, session, product } = createReservationDuringSession();
    endLiveSession(context, session.id);

    advanceTime(context, { hours: 24, seconds: -1 });
    expect(getAvailableStock(context, product.id)).toBe(0);
    advanceTime(context, { seconds: 1 });
    expect(getAvailableStock(context, product.id)).toBe(1);
  });

  it('does not apply while the session is still on', () => {
    const { context, product } = createReservationDuringSession({ liveReservationHours: 1 });

    advanceTime(context, { hours: 3 });

    expect(getAvailableStock(context, product.id)).toBe(0);
  });

  it('counts from when it was recorded, if that is after the session ended', () => {
    const context = createTestContext();
    const liveSessionId = createEndedLiveSession(context).id;
    advanceTime(context, { days: 2 });

    const { expiresAt } = createLiveReservation(context, createProduct(context), {
      liveSessionId,
      chatHandle: 'luna',
    });

    expect(expiresAt).toBe('2027-01-11T12:00:00.000Z');
  });

  it('keeps an extension when the session ends', () => {
    const { context, session, id, getDeadline } = createReservationDuringSession();

    extendLiveReservation(context, id, '2027-01-15T12:00:00.000Z');
    endLiveSession(context, session.id);

    expect(getDeadline()).toBe('2027-01-15T12:00:00.000Z');
  });

  it('cannot be shortened by an extension', () => {
    const { context, id } = createReservationDuringSession();

    expect(() => extendLiveReservation(context, id, '2027-01-08T13:00:00.000Z')).toThrow(
      'after the current deadline',
    );
  });
});
