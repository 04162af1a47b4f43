import type { SampleProduct } from './sampleProduct.ts';

export const PERMANENT_RANGE_PRODUCTS: SampleProduct[] = [
  {
    id: 'carnelian-tumble',
    crystalId: 'carnelian',
    title: 'Carnelian tumble',
    description: 'Glossy and warm, anywhere from marmalade to deep red. One stone, about 25 mm.',
    priceMinor: 300,
    stock: 80,
  },
  {
    id: 'malachite-palm-stone',
    crystalId: 'malachite',
    title: 'Malachite palm stone',
    description:
      'Rings and eyes in every shade of green, polished smooth. Keep it dry. About 5 cm across.',
    priceMinor: 1850,
    stock: 10,
  },
  {
    id: 'rose-quartz-tumble',
    crystalId: 'rose-quartz',
    title: 'Rose quartz tumble',
    description:
      'Soft, cloudy pink, and the first stone in many a collection. One stone, about 25 mm.',
    priceMinor: 250,
    stock: 120,
  },
  {
    id: 'tigers-eye-tumble',
    crystalId: 'tigers-eye',
    title: 'Tiger’s eye tumble',
    description:
      'Tilt it, and a band of gold rolls from one side to the other. One stone, about 25 mm.',
    priceMinor: 350,
    stock: 60,
  },
  {
    id: 'moonstone-tumble',
    crystalId: 'moonstone',
    title: 'Moonstone tumble',
    description:
      'Milky and pale until it finds the light, when it flashes blue. One stone, about 20 mm.',
    priceMinor: 750,
    stock: 150,
  },
  {
    id: 'raw-lapis-lazuli',
    crystalId: 'lapis-lazuli',
    title: 'Raw lapis lazuli',
    description:
      'Royal blue, streaked with golden pyrite. The colour is natural. About 5 cm across.',
    priceMinor: 1450,
    stock: 15,
  },
  {
    id: 'blue-lace-agate-slice',
    crystalId: 'blue-lace-agate',
    title: 'Blue lace agate slice',
    description: 'Fine, frilled bands of powder blue from Namibia. About 7 cm long.',
    priceMinor: 1650,
    stock: 0,
  },
  {
    id: 'snowflake-obsidian-palm-stone',
    crystalId: 'snowflake-obsidian',
    title: 'Snowflake obsidian palm stone',
    description:
      'Black volcanic glass, dappled with grey flowers of cristobalite. About 6 cm long.',
    priceMinor: 950,
    stock: 20,
  },
  {
    id: 'green-aventurine-tumbles',
    crystalId: 'green-aventurine',
    title: 'Green aventurine tumbles, set of five',
    description:
      'Five leaf-green stones with a fine shimmer, in a cotton pouch. Each is about 20 mm.',
    priceMinor: 800,
    stock: 32,
  },
  {
    id: 'hematite-tumble',
    crystalId: 'hematite',
    title: 'Hematite tumble',
    description:
      'Cool, steely and heavier than it looks. Natural, so it is not magnetic. One stone, about 20 mm.',
    priceMinor: 280,
    stock: 55,
  },
  {
    id: 'dalmatian-jasper-tumble',
    crystalId: 'dalmatian-jasper',
    title: 'Dalmatian jasper tumble',
    description:
      'Cream with inky spots, and always a favourite with young collectors. One stone, about 25 mm.',
    priceMinor: 250,
    stock: 48,
  },
  {
    id: 'orange-calcite-palm-stone',
    crystalId: 'orange-calcite',
    title: 'Orange calcite palm stone',
    description:
      'The colour of barley sugar, with a soft, waxy polish. From Mexico. About 5 cm across.',
    priceMinor: 850,
    stock: 17,
  },
  {
    id: 'chrysoprase-tumble',
    crystalId: 'chrysoprase',
    title: 'Chrysoprase tumble',
    description:
      'Fresh mint green, with a trace of the rock that it grew in. One stone, about 20 mm.',
    priceMinor: 550,
    stock: 28,
  },
  {
    id: 'baltic-amber-nuggets',
    crystalId: 'amber',
    title: 'Baltic amber nuggets',
    description:
      'A small handful in shades of honey and cognac, light and warm to hold. 15 g in a glass jar.',
    priceMinor: 1250,
    stock: 19,
  },
  {
    id: 'raw-black-obsidian',
    crystalId: 'black-obsidian',
    title: 'Raw black obsidian',
    description:
      'Jet-black volcanic glass with shell-like ripples. Mind the edges, which can be sharp. About 5 cm across.',
    priceMinor: 450,
    stock: 36,
  },
  {
    id: 'seraphinite-tumble',
    crystalId: 'seraphinite',
    title: 'Seraphinite tumble',
    description:
      'Dark green, with silver feathers that shift in the light. One stone, about 25 mm.',
    priceMinor: 900,
    stock: 12,
  },
];
