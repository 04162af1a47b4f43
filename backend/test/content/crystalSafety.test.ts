import { expect, it } from 'vitest';
import { readCrystalFiles } from '../../src/services/guide/crystalContent.service.ts';

/** A minimum: an entry may warn of further hazards. */
const CRYSTAL_IDS_BY_HAZARD = {
  antimony: ['bournonite', 'stibnite', 'tetrahedrite'],
  arsenic: [
    'adamite',
    'arsenopyrite',
    'bumblebee-jasper',
    'conichalcite',
    'mimetite',
    'orpiment',
    'proustite',
    'realgar',
    'roselite',
  ],
  asbestos: [
    'actinolite',
    'atlantisite',
    'chrysotile',
    'infinite-stone',
    'lizardite',
    'richterite',
    'serpentine',
    'tremolite',
    'zebra-jasper',
  ],
  copper: [
    'ajoite',
    'atacamite',
    'aurichalcite',
    'azurite',
    'azurite-malachite',
    'bornite',
    'bournonite',
    'chalcanthite',
    'chalcopyrite',
    'chrysocolla',
    'conichalcite',
    'copper',
    'covellite',
    'cuprite',
    'cyanotrichite',
    'dioptase',
    'eilat-stone',
    'gem-silica',
    'malachite',
    'medusa-quartz',
    'papagoite',
    'peacock-ore',
    'plancheite',
    'shattuckite',
    'tetrahedrite',
    'turquoise',
  ],
  lead: [
    'anglesite',
    'bournonite',
    'cerussite',
    'crocoite',
    'galena',
    'mimetite',
    'pyromorphite',
    'schalenblende',
    'vanadinite',
    'wulfenite',
  ],
  mercury: ['cinnabar'],
  nickel: ['garnierite', 'gaspeite', 'lemon-chrysoprase'],
  radioactive: ['eudialyte', 'hyalite', 'zircon'],
};

const SOLUBLE_OR_RUSTING_CRYSTAL_IDS = [
  'alabaster',
  'angelite',
  'anhydrite',
  'chalcanthite',
  'chondrite',
  'desert-rose',
  'halite',
  'himalayan-salt',
  'lodestone',
  'magnetite',
  'marcasite',
  'meteorite',
  'pallasite',
  'pyrite',
  'pyrite-sun',
  'satin-spar',
  'selenite',
  'ulexite',
];

const crystalsById = new Map(readCrystalFiles().map((crystal) => [crystal.id, crystal]));

it.each(Object.entries(CRYSTAL_IDS_BY_HAZARD))(
  'warns of each known %s hazard',
  (kind, crystalIds) => {
    const idsWithoutWarning = crystalIds.filter(
      (id) => !crystalsById.get(id)?.hazards.some((hazard) => hazard.kind === kind),
    );

    expect(idsWithoutWarning).toEqual([]);
  },
);

it('limits water for every soluble or rusting crystal', () => {
  const idsWithoutLimit = SOLUBLE_OR_RUSTING_CRYSTAL_IDS.filter(
    (id) => !['brief', 'avoid'].includes(crystalsById.get(id)?.waterRating),
  );

  expect(idsWithoutLimit).toEqual([]);
});
