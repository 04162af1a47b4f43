import { parse } from 'papaparse';
import { buildCollectionEntry } from '@/test/support/collection/collectionFactory';
import { buildCrystal } from '@/test/support/crystalFactory';
import { createCollectionCsv } from '@/utils/collection/collectionCsv';

function exportRow(fields) {
  return parse(createCollectionCsv([buildCollectionEntry(fields)]), { header: true }).data[0];
}

it('writes one column for each field', () => {
  const row = exportRow({
    crystal: buildCrystal({ name: 'Amethyst' }),
    customName: 'Geode',
    acquiredOn: '2026-07-01',
    pricePaidMinor: 120_050,
    photoIds: ['a', 'b'],
    notes: 'From the fair',
  });

  expect(row).toEqual({
    Name: 'Geode',
    Crystal: 'Amethyst',
    Acquired: '2026-07-01',
    'Price paid (£)': '1200.50',
    Photos: '2',
    Notes: 'From the fair',
  });
});

it('preserves quotes, commas and line breaks', () => {
  const notes = 'A "gift", from Zoë;\nsecond line';

  expect(exportRow({ notes }).Notes).toBe(notes);
});

it.each([
  '=1+1',
  '+44 1234',
  '-chipped',
  '@shop',
  ' =1+1',
  '\tcell',
  '=1+1\nsecond line',
  '007',
  '3/4',
  'May 2026',
  '3 September 2025',
])('marks %j as text', (notes) => {
  expect(exportRow({ notes }).Notes).toBe(`'${notes}`);
});

it.each(['Marcasite 2', 'May', 'Bought in May 2026'])('leaves %j unmarked', (notes) => {
  expect(exportRow({ notes }).Notes).toBe(notes);
});

it('marks a name that is a formula as text', () => {
  expect(exportRow({ customName: '=A1' }).Name).toBe("'=A1");
});

it('starts with a byte order mark', () => {
  expect(createCollectionCsv([])).toMatch(/^\ufeff/);
});
