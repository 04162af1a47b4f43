import type { SampleProduct } from './sampleProduct.ts';

export const INDIA_PRODUCTS: SampleProduct[] = [
  {
    id: 'cavansite-on-stilbite',
    crystalId: 'cavansite',
    title: 'Cavansite on stilbite',
    description:
      'One electric-blue rosette on a pale matrix, from the Wagholi quarries near Pune. 4 cm tall, 37 g.',
    priceMinor: 4400,
    stock: 1,
  },
  {
    id: 'apophyllite-cluster',
    crystalId: 'apophyllite',
    title: 'Apophyllite cluster',
    description:
      'Pearly plates with the faintest blush, from the basalt of Maharashtra. About 9 cm across.',
    priceMinor: 2800,
    stock: 7,
  },
  {
    id: 'peach-stilbite-bow-tie',
    crystalId: 'stilbite',
    title: 'Peach stilbite bow tie',
    description:
      'Satiny sheaves, pinched in the middle and crossed like a ribbon. From Jalgaon. About 5 cm across.',
    priceMinor: 1500,
    stock: 4,
  },
  {
    id: 'scolecite-spray',
    crystalId: 'scolecite',
    title: 'Scolecite spray',
    description:
      'Snow-white needles over a green apophyllite crystal. From Nashik. 8 cm tall, and packed with great care.',
    priceMinor: 3500,
    stock: 0,
  },
  {
    id: 'honey-calcite-points',
    crystalId: 'honey-calcite',
    title: 'Honey calcite points',
    description: 'Golden dogtooth crystals leaning together on grey matrix. 10 cm across, 420 g.',
    priceMinor: 3900,
    stock: 1,
  },
  {
    id: 'moss-agate-cabochon',
    crystalId: 'moss-agate',
    title: 'Moss agate cabochon',
    description:
      'A little green landscape inside clear chalcedony. No two are alike. About 25 mm across.',
    priceMinor: 700,
    stock: 26,
  },
  {
    id: 'sunstone-palm-stone',
    crystalId: 'sunstone',
    title: 'Sunstone palm stone',
    description: 'Warm peach, with coppery flecks that glitter as you turn it. About 5 cm across.',
    priceMinor: 1300,
    stock: 13,
  },
  {
    id: 'raw-ruby-crystal',
    crystalId: 'ruby',
    title: 'Raw ruby crystal',
    description:
      'An untreated, deep red crystal from Karnataka that glows under a UV torch. About 15 mm across.',
    priceMinor: 1700,
    stock: 2,
  },
  {
    id: 'raw-bloodstone',
    crystalId: 'bloodstone',
    title: 'Raw bloodstone',
    description: 'Forest green, splashed with brick red. From Gujarat. About 5 cm across.',
    priceMinor: 600,
    stock: 18,
  },
];
