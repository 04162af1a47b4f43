import { zHabit } from '@/api/generated/validators/zod.gen';
import { getBackgroundColors, getLightness } from '@/utils/illustration/color';
import { drawCrystal } from '@/utils/illustration/drawCrystal';
import {
  createCubeForm,
  createDodecahedronForm,
  createOctahedronForm,
} from '@/utils/illustration/geometry/crystalForms';
import { createPolyhedron } from '@/utils/illustration/geometry/polyhedron';
import { findVariant } from '@/utils/illustration/variants';

const MAX_NODE_COUNT = 130;
// The native path parsers reject malformed data, such as NaN or a command without coordinates.
const PATH_DATA_PATTERN = /^(M-?\d+ -?\d+(L-?\d+ -?\d+|Q-?\d+( -?\d+){3})+Z?)+$/;

const VARIANT_EXAMPLES = [
  ['star-diopside', 'fourRayStar'],
  ['star-ruby', 'sixRayStar'],
  ['tigers-eye', 'chatoyancy'],
  ['black-opal', 'playOfColor'],
  ['labradorite', 'schiller'],
  ['rutilated-quartz', 'needleInclusions'],
  ['moss-agate', 'dendrites'],
  ['ocean-jasper', 'orbicules'],
  ['snowflake-obsidian', 'spherulites'],
  ['goldstone', 'glitter'],
  ['chevron-amethyst', 'chevrons'],
  ['blue-lace-agate', 'nodule'],
  ['abalone-shell', 'nacre'],
  ['pearl', 'spheres'],
  ['cats-eye-quartz', 'catsEye'],
  ['fossil-shark-tooth', 'sharkTooth'],
  ['trilobite', 'trilobite'],
  ['belemnite', 'conicalShell'],
  ['amethyst', undefined],
];

function drawScene(overrides) {
  return drawCrystal({
    id: 'amethyst',
    habit: 'cluster',
    lustre: 'vitreous',
    illustrationColours: { primary: '#8656BA', secondary: '#D5C2EC' },
    ...overrides,
  });
}

describe.each(zHabit.options)('the %s habit', (habit) => {
  const drawEveryVariant = () => VARIANT_EXAMPLES.map(([id]) => drawScene({ id, habit }));

  it('produces well-formed path data', () => {
    const paths = drawEveryVariant().flatMap((scene) => scene.paths);

    expect(paths.filter((path) => !PATH_DATA_PATTERN.test(path.data))).toEqual([]);
  });

  it('stays within the node budget of a list row', () => {
    const nodeCounts = drawEveryVariant().map(
      (scene) => scene.paths.length + scene.gradients.length,
    );

    expect(Math.max(...nodeCounts)).toBeLessThanOrEqual(MAX_NODE_COUNT);
  });

  it('draws the same scene for the same id', () => {
    expect(drawScene({ habit })).toEqual(drawScene({ habit }));
  });

  it('draws a different scene for another id', () => {
    expect(drawScene({ habit, id: 'citrine' })).not.toEqual(drawScene({ habit, id: 'amethyst' }));
  });
});

describe('findVariant', () => {
  it.each(VARIANT_EXAMPLES)('maps %s to %s', (crystalId, expectedVariant) => {
    expect(findVariant(crystalId)).toBe(expectedVariant);
  });
});

describe('createPolyhedron', () => {
  it.each([
    { name: 'cube', form: createCubeForm(10), faceCount: 6, vertexCount: 4 },
    { name: 'octahedron', form: createOctahedronForm(10), faceCount: 8, vertexCount: 3 },
    { name: 'dodecahedron', form: createDodecahedronForm(10), faceCount: 12, vertexCount: 4 },
  ])(
    'gives the $name $faceCount faces of $vertexCount vertices',
    ({ form, faceCount, vertexCount }) => {
      const { frontFaces, backFaces } = createPolyhedron(form, { x: 50, y: 50, yaw: 20 });

      const vertexCounts = [...frontFaces, ...backFaces].map(
        ({ outline }) => new Set(outline.map(([x, y]) => `${x.toFixed(1)},${y.toFixed(1)}`)).size,
      );
      expect(vertexCounts).toEqual(Array(faceCount).fill(vertexCount));
    },
  );
});

describe('getBackgroundColors', () => {
  it('darkens the light background behind a white stone', () => {
    expect(getLightness(getBackgroundColors('#FFFFFF', false).center)).toBeLessThan(90);
  });

  it('lightens the dark background behind a black stone', () => {
    expect(getLightness(getBackgroundColors('#000000', true).center)).toBeGreaterThan(40);
  });
});
