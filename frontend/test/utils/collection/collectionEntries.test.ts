import {
  buildCollectionEntry,
  buildCollectionItem,
} from '@/test/support/collection/collectionFactory';
import { buildCrystal } from '@/test/support/crystalFactory';
import { formatEntryCaption, summarizeCollection } from '@/utils/collection/collectionEntries';
import { searchEntries, sortEntries } from '@/utils/collection/collectionSearch';

const pyrite = buildCrystal({ name: 'Pyrite', aliases: ['Fool’s Gold'] });

const listNames = (entries) => entries.map((entry) => entry.name);

it('names an item from its crystal id when the guide lacks the entry', () => {
  expect(buildCollectionEntry({ customName: '', crystalId: 'rose-quartz' }).name).toBe(
    'Rose quartz',
  );
});

it.each([
  [{ crystal: pyrite, acquiredOn: '2026-03-01' }, 'Pyrite · Mar 2026'],
  [{ crystal: pyrite, customName: 'Pyrite cube', acquiredOn: '2026-03-01' }, 'March 2026'],
  [{ notes: 'Birthday present' }, 'Birthday present'],
  [{ createdAt: '2026-05-10T09:00:00.000Z' }, 'Added May 2026'],
])('formats caption %#', (fields, expectedCaption) => {
  expect(formatEntryCaption(buildCollectionEntry(fields))).toBe(expectedCaption);
});

it('counts items, distinct kinds and the total paid', () => {
  const items = [
    buildCollectionItem({ crystalId: 'rose-quartz', pricePaidMinor: 450 }),
    buildCollectionItem({ customName: 'Rose Quartz', pricePaidMinor: 1000 }),
    buildCollectionItem({ customName: 'Beach pebble' }),
  ];

  expect(summarizeCollection(items)).toEqual({ itemCount: 3, kindCount: 2, totalPaidMinor: 1450 });
});

it.each(['CUBE', 'pyri', "fool's gold", 'navajun', 'cube spain'])(
  'finds an entry by %j',
  (query) => {
    const entries = [
      buildCollectionEntry({ crystal: pyrite, customName: 'Cube', notes: 'From Navajún, Spain' }),
      buildCollectionEntry({ customName: 'Pebble', notes: 'From Spain' }),
    ];

    expect(listNames(searchEntries(entries, query))).toEqual(['Cube']);
  },
);

it.each([
  ['added', ['Slice 2', 'agate', 'Slice 10']],
  ['name', ['agate', 'Slice 2', 'Slice 10']],
  ['acquired', ['Slice 10', 'Slice 2', 'agate']],
  ['price', ['Slice 2', 'Slice 10', 'agate']],
])('sorts by %s', (sortOrder, expectedNames) => {
  const entries = [
    {
      customName: 'Slice 10',
      createdAt: '2026-01-01',
      acquiredOn: '2025-06-01',
      pricePaidMinor: 0,
    },
    { customName: 'agate', createdAt: '2026-03-01' },
    {
      customName: 'Slice 2',
      createdAt: '2026-04-01',
      acquiredOn: '2020-06-01',
      pricePaidMinor: 900,
    },
  ].map(buildCollectionEntry);

  expect(listNames(sortEntries(entries, sortOrder))).toEqual(expectedNames);
});
