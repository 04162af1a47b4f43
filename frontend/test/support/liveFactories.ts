import { buildBasketLine } from './shopFactories';

/** Returns `clockTime` on Friday 15 January 2027, a day on which London time equals UTC. */
export function createTimestamp(clockTime) {
  return new Date(`2027-01-15T${clockTime}Z`).toISOString();
}

export function buildLiveSession(overrides = {}) {
  return {
    id: 'session-1',
    title: 'Labradorite night',
    startsAt: createTimestamp('19:00'),
    status: 'scheduled',
    endedAt: null,
    watchUrl: 'https://video.example/live',
    replayUrl: null,
    featuredProductIds: [],
    ...overrides,
  };
}

export function buildReplay(overrides = {}) {
  return buildLiveSession({
    id: 'replay-1',
    title: 'New year live',
    status: 'ended',
    startsAt: '2027-01-02T19:00:00.000Z',
    endedAt: '2027-01-02T20:40:00.000Z',
    replayUrl: 'https://video.example/replays/1',
    coverProduct: null,
    ...overrides,
  });
}

export function buildLastSession(featuredProducts) {
  return buildReplay({
    featuredProducts,
    featuredProductIds: featuredProducts.map(({ id }) => id),
  });
}

/** Returns a live basket with one line, whose reservation id is `reservation-1`. */
export function buildLiveBasket({ expiresAt = createTimestamp('21:00') } = {}) {
  const { id: liveSessionId, title, startsAt } = buildReplay();
  const line = buildBasketLine({
    title: 'Fluorite cubes',
    source: 'live',
    liveSessionId,
    liveReservationId: 'reservation-1',
    expiresAt,
  });
  return { liveSessionId, title, startsAt, expiresAt, subtotalMinor: 2000, lines: [line] };
}

export function buildQueuedNotification(overrides = {}) {
  return {
    id: 'notification-1',
    kind: 'stockAlert',
    targetId: 'amethyst-cluster',
    title: 'On your wishlist, now in stock',
    body: 'Amethyst cluster, £20.00',
    createdAt: createTimestamp('11:00'),
    ...overrides,
  };
}
