import { buildCrystal } from '@/test/support/crystalFactory';
import {
  compareCrystalProperties,
  describeHardness,
  formatCrystalSystem,
  listFolkloreProperties,
} from '@/utils/crystalProperties';

it.each([
  [1.5, 2, 'Softer than a fingernail'],
  [2, 2.5, 'Softer than glass'],
  [5, 5, 'Softer than glass'],
  [5, 5.5, 'About as hard as glass'],
  [5.5, 6.5, 'About as hard as glass'],
  [6, 6.5, 'Harder than glass'],
  [4.5, 7, 'Varies widely'],
])('describes hardness %d to %d as "%s"', (hardnessMin, hardnessMax, expectedDescription) => {
  expect(describeHardness({ hardnessMin, hardnessMax })).toBe(expectedDescription);
});

it('gives a rock no crystal system', () => {
  const rock = buildCrystal({ materialType: 'rock', system: null });

  expect(formatCrystalSystem(rock)).toBe('None of its own');
});

describe('listFolkloreProperties', () => {
  it('omits empty associations', () => {
    const crystal = buildCrystal({ chakras: ['third-eye', 'crown'], zodiac: [], birthMonths: [] });

    expect(listFolkloreProperties(crystal)).toEqual([
      { label: 'Chakras', value: 'Third eye, Crown' },
    ]);
  });

  it('names birth months', () => {
    const crystal = buildCrystal({ birthMonths: [1, 12] });

    expect(listFolkloreProperties(crystal)).toContainEqual({
      label: 'Birthstone',
      value: 'January, December',
    });
  });
});

describe('compareCrystalProperties', () => {
  it('lists only unequal properties as different', () => {
    const { different } = compareCrystalProperties(
      buildCrystal({ system: 'trigonal' }),
      buildCrystal({ system: 'cubic' }),
    );

    expect(different).toEqual([{ label: 'Crystal system', values: ['Trigonal', 'Cubic'] }]);
  });

  it('treats the same colours in another order as shared', () => {
    const { shared } = compareCrystalProperties(
      buildCrystal({ colours: ['blue', 'green'] }),
      buildCrystal({ colours: ['green', 'blue'] }),
    );

    expect(shared.map(({ label }) => label)).toContain('Colours');
  });

  it('names a hazard that only one crystal has', () => {
    const { different } = compareCrystalProperties(
      buildCrystal({ hazards: [{ kind: 'lead', warning: 'Wash your hands.' }] }),
      buildCrystal({ hazards: [] }),
    );

    expect(different).toEqual([{ label: 'Handling', values: ['Lead', 'No warning'] }]);
  });
});
