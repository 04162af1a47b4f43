import { buildCollectionItem, buildItemFields } from '@/test/support/collection/collectionFactory';
import {
  createItemTombstone,
  createItemVersion,
  rebaseItemEdit,
} from '@/utils/collection/itemChanges';

describe('createItemVersion', () => {
  const storedItem = buildCollectionItem({ createdAt: '2026-05-01T09:00:00.000Z' });

  it.each([
    ['ahead of', '2026-06-01T00:00:00.000Z', '2026-06-01T00:00:00.000Z'],
    ['equal to', '2026-05-01T09:00:00.000Z', '2026-05-01T09:00:00.001Z'],
    ['behind', '2020-01-01T00:00:00.000Z', '2026-05-01T09:00:00.001Z'],
  ])('stamps a later time when the clock is %s the stored version', (_relation, now, expected) => {
    const item = createItemVersion(storedItem.id, buildItemFields(), storedItem, new Date(now));

    expect(item.updatedAt).toBe(expected);
  });
});

describe('createItemTombstone', () => {
  it('keeps none of the user’s content', () => {
    const item = buildCollectionItem({ notes: 'Private', pricePaidMinor: 950, photoIds: ['a'] });

    expect(createItemTombstone(item, new Date(0))).toMatchObject({
      customName: '',
      notes: '',
      pricePaidMinor: null,
      photoIds: [],
    });
  });
});

describe('rebaseItemEdit', () => {
  function rebaseChanges(initial, edited, stored) {
    return rebaseItemEdit(
      buildItemFields(initial),
      buildItemFields(edited),
      buildItemFields(stored),
    );
  }

  it('keeps a restored value in a field that the user did not change', () => {
    expect(rebaseChanges({}, { pricePaidMinor: 950 }, { notes: 'Restored' })).toMatchObject({
      pricePaidMinor: 950,
      notes: 'Restored',
    });
  });

  it('prefers the user’s value in a field that both changed', () => {
    expect(rebaseChanges({}, { notes: 'Typed' }, { notes: 'Restored' }).notes).toBe('Typed');
  });

  it.each([
    ['keeps a photo that a restore added', ['a', 'b'], ['a', 'b', 'c'], ['a', 'b', 'c']],
    ['omits a photo that a restore removed', ['a', 'b'], ['b'], ['b']],
    ['omits a photo that the user removed', ['b'], ['a', 'b'], ['b']],
    ['keeps the user’s order', ['c', 'b', 'a'], ['a', 'b'], ['c', 'b', 'a']],
  ])('%s', (_behaviour, editedIds, storedIds, expectedIds) => {
    const fields = rebaseChanges(
      { photoIds: ['a', 'b'] },
      { photoIds: editedIds },
      { photoIds: storedIds },
    );

    expect(fields.photoIds).toEqual(expectedIds);
  });
});
