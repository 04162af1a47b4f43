import type { SampleProduct } from './sampleProduct.ts';

export const MOROCCO_PRODUCTS: SampleProduct[] = [
  {
    id: 'vanadinite-on-baryte',
    crystalId: 'vanadinite',
    title: 'Vanadinite on baryte',
    description:
      'A crust of glossy red hexagons from Mibladen. It contains lead, so display it out of children’s reach and wash your hands after handling. 7 cm across.',
    priceMinor: 3800,
    stock: 1,
  },
  {
    id: 'aragonite-star-cluster',
    crystalId: 'aragonite',
    title: 'Aragonite star cluster',
    description:
      'Six-sided, cinnamon-coloured columns bursting from one centre. From Tazouta. About 4 cm across.',
    priceMinor: 850,
    stock: 22,
  },
  {
    id: 'desert-rose',
    crystalId: 'desert-rose',
    title: 'Desert rose',
    description:
      'Paper-thin petals of gypsum that grew in dry sand. Dust it with a soft brush, never water. About 4 cm across.',
    priceMinor: 500,
    stock: 35,
  },
  {
    id: 'satin-spar-wand',
    crystalId: 'satin-spar',
    title: 'Satin spar wand',
    description:
      'Silky white gypsum, often sold as selenite, with a band of light that slides along it. About 10 cm long.',
    priceMinor: 800,
    stock: 45,
  },
  {
    id: 'trilobite-in-shale',
    crystalId: 'trilobite',
    title: 'Trilobite in shale',
    description:
      'A complete trilobite, prepared by hand with no paint or filler. The fossil is 4 cm long.',
    priceMinor: 2900,
    stock: 0,
  },
  {
    id: 'prehnite-with-epidote',
    crystalId: 'prehnite',
    title: 'Prehnite with epidote',
    description: 'Apple-green globes that glow when lit from behind. About 5 cm tall.',
    priceMinor: 2300,
    stock: 3,
  },
];
