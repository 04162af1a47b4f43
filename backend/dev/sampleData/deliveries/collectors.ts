import type { SampleProduct } from './sampleProduct.ts';

export const COLLECTOR_PRODUCTS: SampleProduct[] = [
  {
    id: 'azurite-rosette',
    crystalId: 'azurite',
    title: 'Azurite rosette',
    description:
      'Ink-blue blades packed into three joined rosettes, with a sparkle on every edge. From Shilu, China. 6 cm across, 148 g.',
    priceMinor: 6400,
    stock: 1,
  },
  {
    id: 'larimar-slice',
    crystalId: 'larimar',
    title: 'Larimar slice',
    description:
      'The colour of shallow water, with a white ripple and its natural rind. From the Dominican Republic. 6 cm across, 52 g.',
    priceMinor: 3600,
    stock: 1,
  },
  {
    id: 'purple-fluorite-cubes',
    crystalId: 'fluorite',
    title: 'Purple fluorite cubes',
    description:
      'Stepped violet cubes, clear enough to see the colour zones inside. From Berbes, Spain. 5 cm tall, 96 g.',
    priceMinor: 4200,
    stock: 1,
  },
  {
    id: 'emerald-on-calcite',
    crystalId: 'emerald',
    title: 'Emerald on calcite',
    description:
      'A sharp six-sided crystal on its original matrix, neither oiled nor repaired. From Muzo, Colombia. The crystal is 14 mm tall.',
    priceMinor: 18500,
    stock: 1,
  },
  {
    id: 'grape-agate-cluster',
    crystalId: 'grape-agate',
    title: 'Grape agate cluster',
    description:
      'A long bunch of frosted lilac spheres that fades to green at the tip. From Sulawesi, Indonesia. 9 cm long, 71 g.',
    priceMinor: 3200,
    stock: 1,
  },
  {
    id: 'boulder-opal-cabochon',
    crystalId: 'boulder-opal',
    title: 'Boulder opal cabochon',
    description:
      'Threads of green and blue fire running through Queensland ironstone. Solid stone, not a doublet. 28 × 15 mm.',
    priceMinor: 9500,
    stock: 1,
  },
  {
    id: 'aquamarine-on-muscovite',
    crystalId: 'aquamarine',
    title: 'Aquamarine on muscovite',
    description:
      'Crossed, ice-blue prisms on a bed of silvery mica. From Nagar, Pakistan. 7 cm across, 165 g.',
    priceMinor: 12000,
    stock: 1,
  },
  {
    id: 'herkimer-diamond',
    crystalId: 'herkimer-diamond',
    title: 'Herkimer diamond',
    description:
      'Water-clear quartz with a point at each end, just as it grew. From Herkimer County, New York. About 15 mm long.',
    priceMinor: 2600,
    stock: 3,
  },
  {
    id: 'moldavite',
    crystalId: 'moldavite',
    title: 'Moldavite',
    description:
      'Bottle-green glass from a meteorite impact, with a deeply sculpted surface. From Besednice, Czechia. 3.2 g, in a display box.',
    priceMinor: 14000,
    stock: 0,
  },
  {
    id: 'dioptase-on-matrix',
    crystalId: 'dioptase',
    title: 'Dioptase on matrix',
    description:
      'Blue-green crystals scattered over pale dolomite. From Kaokoveld, Namibia. 5 cm across, 58 g.',
    priceMinor: 7800,
    stock: 1,
  },
  {
    id: 'whitby-ammonite',
    crystalId: 'ammonite',
    title: 'Whitby ammonite',
    description:
      'A Jurassic Dactylioceras, split from its nodule on the Yorkshire coast. About 6 cm across.',
    priceMinor: 1900,
    stock: 5,
  },
  {
    id: 'rainbow-bismuth-tower',
    crystalId: 'bismuth',
    title: 'Rainbow bismuth tower',
    description:
      'Grown from molten metal in a workshop, with stepped edges and an oil-slick sheen. About 5 cm tall.',
    priceMinor: 1600,
    stock: 8,
  },
];
