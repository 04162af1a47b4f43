import type { SampleProduct } from './sampleProduct.ts';

export const MADAGASCAR_PRODUCTS: SampleProduct[] = [
  {
    id: 'labradorite-freeform',
    crystalId: 'labradorite',
    title: 'Labradorite freeform',
    description:
      'Polished on one face and left rough behind, with a sheet of blue and gold that lights up as you walk past. Stands on its own. 11 cm tall, 640 g.',
    priceMinor: 4800,
    stock: 1,
  },
  {
    id: 'celestite-cluster',
    crystalId: 'celestite',
    title: 'Celestite cluster',
    description:
      'Glassy, sky-blue crystals from the geode beds of Sakoany. Keep it off the windowsill, as the colour fades in sun. About 7 cm across.',
    priceMinor: 2800,
    stock: 6,
  },
  {
    id: 'blue-apatite-cabochon',
    crystalId: 'blue-apatite',
    title: 'Blue apatite cabochon',
    description:
      'Deep sea blue, with a high dome and a flat back ready for setting. About 18 × 13 mm.',
    priceMinor: 1400,
    stock: 9,
  },
  {
    id: 'ocean-jasper-slab',
    crystalId: 'ocean-jasper',
    title: 'Ocean jasper slab',
    description:
      'Hundreds of tiny orbs in sage, cream and blush, from the island’s north-west coast. Polished on both sides. 14 cm across, with a stand.',
    priceMinor: 5400,
    stock: 1,
  },
  {
    id: 'septarian-half-nodule',
    crystalId: 'septarian',
    title: 'Septarian half nodule',
    description:
      'Cut open to show butter-yellow calcite edged in brown aragonite. Every pattern is different. About 8 cm across.',
    priceMinor: 2200,
    stock: 4,
  },
  {
    id: 'petrified-wood-round',
    crystalId: 'petrified-wood',
    title: 'Petrified wood round',
    description:
      'A slice of Triassic tree, turned to stone with its growth rings still showing. About 9 cm across.',
    priceMinor: 1800,
    stock: 12,
  },
];
