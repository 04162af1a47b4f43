import fc from 'fast-check';
import * as appMerge from '@/utils/collection/backupMerge';
import * as serverMerge from '../../../../backend/src/utils/backupMerge';

// The server's tests cover the rules. These show that the app's copy gives the same results.
const PROPERTY_OPTIONS = { seed: 20260501, numRuns: 1000 };

const timestampArbitrary = fc.nat(3).map((time) => new Date(time).toISOString());
const versionFields = {
  createdAt: timestampArbitrary,
  updatedAt: timestampArbitrary,
  deletedAt: fc.option(timestampArbitrary, { freq: 2 }),
};
const itemChangesArbitrary = fc.array(
  fc.record({
    ...versionFields,
    crystalId: fc.constantFrom(null, 'agate'),
    customName: fc.constantFrom('', 'Geode'),
    photoIds: fc.shuffledSubarray(['a', 'b', 'c']),
    notes: fc.constantFrom('', 'Chipped'),
    acquiredOn: fc.constantFrom(null, '2026-05-01'),
    pricePaidMinor: fc.constantFrom(null, 0, 950),
  }),
  { minLength: 1, maxLength: 3 },
);
const wishlistItemArbitrary = fc.record({
  ...versionFields,
  id: fc.constantFrom('first', 'second'),
  notifyOnStock: fc.boolean(),
});

function mergeChanges({ recordItemChange, mergeItems }, changeLists) {
  const applyChange = (item, change) =>
    recordItemChange({ ...change, photoHistory: item.photoHistory });
  return mergeItems(
    ...changeLists.map((changes) => changes.reduce(applyChange, { photoHistory: null })),
  );
}

it('records and merges item changes exactly as the server does', () => {
  const property = fc.property(itemChangesArbitrary, itemChangesArbitrary, (...changeLists) => {
    expect(mergeChanges(appMerge, changeLists)).toEqual(mergeChanges(serverMerge, changeLists));
  });

  fc.assert(property, PROPERTY_OPTIONS);
});

it('merges wishlist items exactly as the server does', () => {
  const property = fc.property(wishlistItemArbitrary, wishlistItemArbitrary, (...items) => {
    expect(appMerge.mergeWishlistItems(...items)).toEqual(serverMerge.mergeWishlistItems(...items));
  });

  fc.assert(property, PROPERTY_OPTIONS);
});
