export function buildShopSettings(overrides = {}) {
  return {
    messagingUrl: 'https://messages.example/fernstone',
    registrationUrl: 'https://shop.example/register',
    passwordResetUrl: 'https://shop.example/reset-password',
    accountDeletionUrl: 'https://shop.example/delete-account',
    contactUrl: 'https://shop.example/contact',
    returnsUrl: 'https://shop.example/returns',
    privacyUrl: 'https://shop.example/privacy',
    deliveryNote: 'Plus £3.95 UK delivery.',
    promoterDetails: 'Fernstone, 1 High Street',
    liveReservationHours: 24,
    streakPrizeProductId: null,
    ...overrides,
  };
}
