import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { mergeItems, mergeWishlistItems, recordItemChange } from '../../src/utils/backupMerge.ts';
import { buildTimestamp } from './support/backupFactory.ts';

const OPTIONS = { seed: 1, numRuns: 2000 };

// Small domains make ties frequent.
const timestamp = fc.nat(2).map(buildTimestamp);
const optionalTimestamp = fc.option(timestamp, { freq: 2 });

const photoRecords = fc
  .uniqueArray(
    fc.record({
      id: fc.constantFrom('a', 'b', 'c'),
      addedAt: timestamp,
      removedAt: optionalTimestamp,
      listedAt: timestamp,
      sortIndex: fc.nat(2),
    }),
    { selector: ({ id }) => id, maxLength: 3 },
  )
  .map((records) => records.toSorted((first, second) => first.id.localeCompare(second.id)));

const item = fc
  .record({
    crystalId: fc.constantFrom(null, 'amethyst'),
    customName: fc.constantFrom('', 'Geode'),
    notes: fc.constantFrom('', 'A gift'),
    acquiredOn: fc.constantFrom(null, '2026-05-01'),
    pricePaidMinor: fc.constantFrom(null, 0),
    createdAt: timestamp,
    updatedAt: timestamp,
    deletedAt: optionalTimestamp,
    clearedAt: optionalTimestamp,
    records: photoRecords,
  })
  .map(({ clearedAt, records, ...fields }) =>
    recordItemChange({
      ...fields,
      photoHistory: { updatedAt: fields.updatedAt, clearedAt, records },
    }),
  );

const wishlistItem = fc.record({
  id: fc.constantFrom('a', 'b'),
  notifyOnStock: fc.boolean(),
  createdAt: timestamp,
  updatedAt: timestamp,
  deletedAt: optionalTimestamp,
});

describe.each([
  ['mergeItems', mergeItems, item],
  ['mergeWishlistItems', mergeWishlistItems, wishlistItem],
])('%s', (_name, mergeVersions, version) => {
  function assertProperty(predicate) {
    fc.assert(fc.property(version, version, version, predicate), OPTIONS);
  }

  it('is commutative', () => {
    assertProperty((first, second) => {
      expect(mergeVersions(first, second)).toEqual(mergeVersions(second, first));
    });
  });

  it('is commutative for versions that differ in one field', () => {
    assertProperty((first, second) => {
      for (const field of Object.keys(first)) {
        const variant = { ...first, [field]: second[field] };
        expect(mergeVersions(first, variant)).toEqual(mergeVersions(variant, first));
      }
    });
  });

  it('is associative', () => {
    assertProperty((first, second, third) => {
      expect(mergeVersions(mergeVersions(first, second), third)).toEqual(
        mergeVersions(first, mergeVersions(second, third)),
      );
    });
  });

  it('is idempotent', () => {
    assertProperty((first) => {
      expect(mergeVersions(first, first)).toEqual(first);
    });
  });
});
