const PAST_TIMESTAMP = '2020-01-10T09:00:00.000Z';

function createId(title) {
  return title.toLowerCase().replaceAll(' ', '-');
}

/** Returns a product whose id follows from `title`. */
export function buildProduct({ title = 'Amethyst cluster', stock = 10, ...overrides } = {}) {
  return {
    id: createId(title),
    title,
    crystalId: null,
    thumbnailUrl: null,
    imageUrls: [],
    description: '',
    deliveryName: null,
    priceMinor: 2000,
    currency: 'GBP',
    stock,
    publicFrom: PAST_TIMESTAMP,
    earlyAccessFrom: PAST_TIMESTAMP,
    isSoldOut: stock === 0,
    isOneOfAKind: false,
    isEarlyAccess: false,
    ...overrides,
  };
}

export function buildPage(items, nextCursor = null) {
  return { items, nextCursor };
}

export function buildBasketLine({ title = 'Amethyst cluster', maxQty = 10, ...overrides } = {}) {
  return {
    id: 'line-1',
    productId: createId(title),
    title,
    crystalId: null,
    thumbnailUrl: null,
    qty: 1,
    unitPriceMinor: 2000,
    source: 'app',
    maxQty,
    isSoldOut: maxQty === 0,
    previousUnitPriceMinor: null,
    liveSessionId: null,
    liveReservationId: null,
    prizeId: null,
    prizeKind: null,
    expiresAt: null,
    ...overrides,
  };
}

/** Returns a basket whose totals follow from its lines and points. */
export function buildBasket({
  lines = [buildBasketLine()],
  pointsBalance = 0,
  pointsToRedeem = 0,
  ...overrides
} = {}) {
  const subtotalMinor = lines.reduce((total, line) => total + line.qty * line.unitPriceMinor, 0);
  return {
    id: 'rowan',
    lines,
    subtotalMinor,
    pointsToRedeem,
    totalMinor: subtotalMinor - pointsToRedeem,
    maxRedeemablePoints: Math.min(subtotalMinor, pointsBalance),
    pointsBalance,
    pointsBalanceAfterOrder: pointsBalance - pointsToRedeem,
    priceChecksum: 'checksum-1',
    checkoutBlocker: null,
    pendingOrder: null,
    ...overrides,
  };
}

export function buildOneLineBasket(lineOverrides) {
  return buildBasket({ lines: [buildBasketLine(lineOverrides)] });
}

export function buildOrder({ status = 'pending', ...overrides } = {}) {
  return {
    id: 'order-1',
    number: 'FS-10001',
    origin: 'app',
    status,
    cancellationReason: status === 'cancelled' ? 'website' : null,
    isUnderReview: false,
    lines: [buildBasketLine()],
    subtotalMinor: 2000,
    pointsRedeemed: 0,
    totalMinor: 2000,
    placedAt: PAST_TIMESTAMP,
    expiresAt: status === 'pending' ? '2020-01-10T09:30:00.000Z' : null,
    paidAt: status === 'paid' ? PAST_TIMESTAMP : null,
    shippedAt: null,
    cancelledAt: null,
    ...overrides,
  };
}

export function buildPrize(overrides = {}) {
  return {
    id: 'prize-1',
    kind: 'streak7',
    status: 'awarded',
    productId: 'rose-quartz-tumble',
    product: { title: 'Rose quartz tumble', crystalId: null, thumbnailUrl: null },
    awardedAt: PAST_TIMESTAMP,
    expiresAt: '2020-04-09T09:00:00.000Z',
    orderId: null,
    shippedAt: null,
    ...overrides,
  };
}
