import type { SampleProduct } from './sampleProduct.ts';

export const SOUTH_AMERICA_PRODUCTS: SampleProduct[] = [
  {
    id: 'amethyst-cluster',
    crystalId: 'amethyst',
    title: 'Amethyst cluster',
    description:
      'Deep purple points from Artigas, Uruguay, on their natural base. We pick a bright one for every order. About 7 cm tall.',
    priceMinor: 2000,
    stock: 40,
  },
  {
    id: 'banded-agate-half',
    crystalId: 'agate',
    title: 'Banded agate half',
    description:
      'Smoky blue bands around a flame-red heart. The colour is natural. From Patagonia, Argentina. 8 cm across, 310 g.',
    priceMinor: 3400,
    stock: 1,
  },
  {
    id: 'natural-citrine-twin',
    crystalId: 'citrine',
    title: 'Natural citrine twin',
    description:
      'Two joined points in a clear honey yellow, never heated. From Minas Gerais, Brazil. 6 cm tall, 84 g.',
    priceMinor: 5800,
    stock: 1,
  },
  {
    id: 'clear-quartz-cluster',
    crystalId: 'clear-quartz',
    title: 'Clear quartz cluster',
    description:
      'Slender, bright points that catch the light from every side. From Corinto, Brazil. About 8 cm across.',
    priceMinor: 2400,
    stock: 14,
  },
  {
    id: 'black-tourmaline-column',
    crystalId: 'black-tourmaline',
    title: 'Black tourmaline column',
    description:
      'A glossy, deeply grooved crystal with a satisfying weight. From Minas Gerais, Brazil. About 5 cm tall.',
    priceMinor: 900,
    stock: 30,
  },
  {
    id: 'blue-kyanite-blades',
    crystalId: 'blue-kyanite',
    title: 'Blue kyanite blades',
    description:
      'Denim-blue blades in white quartz. They split easily, so handle them gently. About 7 cm long.',
    priceMinor: 1200,
    stock: 16,
  },
  {
    id: 'pyrite-cube-cluster',
    crystalId: 'pyrite',
    title: 'Pyrite cube cluster',
    description:
      'Mirror-bright, interlocking cubes from the Huanzala mine in Peru. Keep it dry. About 6 cm tall.',
    priceMinor: 2400,
    stock: 11,
  },
  {
    id: 'rhodochrosite-slice',
    crystalId: 'rhodochrosite',
    title: 'Rhodochrosite slice',
    description:
      'Ribbons of raspberry and cream from Capillitas, Argentina. Polished on both sides. 7 cm tall, 88 g.',
    priceMinor: 4600,
    stock: 0,
  },
  {
    id: 'raw-chrysocolla',
    crystalId: 'chrysocolla',
    title: 'Raw chrysocolla',
    description:
      'A vivid blue-green piece from the copper mines of Peru, left as it was found. About 4 cm across.',
    priceMinor: 1100,
    stock: 2,
  },
  {
    id: 'raw-ametrine',
    crystalId: 'ametrine',
    title: 'Raw ametrine',
    description:
      'Amethyst and citrine meeting in one crystal, from the Anahí mine in Bolivia. 5 cm long, 46 g.',
    priceMinor: 2700,
    stock: 1,
  },
  {
    id: 'raw-sodalite',
    crystalId: 'sodalite',
    title: 'Raw sodalite',
    description: 'Navy blue with veins of white calcite, from Bahia, Brazil. About 5 cm across.',
    priceMinor: 650,
    stock: 24,
  },
];
