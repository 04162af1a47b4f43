import type { ArtworkLayer, LayeredArtwork } from '@/types/artwork';
import { createEllipsePath, createStarPath } from '@/utils/svgPaths';

/** Returns a crystal point. `transform` positions the centre of its base. */
function createCrystalPointLayers(transform: string, fill: string): ArtworkLayer[] {
  return [
    { d: 'M-8 0-10-24 0-36 10-24 8 0Z', fill },
    { d: 'M-8 0-10-24 0-36-4-22-3 0Z', fill: '#FFFFFF', opacity: 0.45 },
    { d: 'M0-36 5-22H-4Z', fill: '#FFFFFF', opacity: 0.25 },
    { d: 'M8 0 10-24 0-36 5-22 4 0Z', fill: '#000000', opacity: 0.18 },
    { d: createStarPath(7, -29, 5), fill: '#FFFFFF' },
  ].map((layer) => ({ ...layer, transform }));
}

/** The pictures for the answers that choose where the crystal is kept. */
export const LOCATION_ARTWORK = {
  pocket: {
    background: ['#6F93B6', '#4C7197'],
    layers: [
      { d: 'M0 0H160V14Q80 22 0 14Z', fill: '#41648A' },
      { d: 'M0 10Q80 18 160 10', stroke: '#E6C07C' },
      ...createCrystalPointLayers('translate(78 78) rotate(12) scale(1.5)', '#E58A55'),
      { d: 'M44 54H116L112 94 80 108 48 94Z', fill: '#36587E' },
      { d: 'M49 59H111L107.5 91 80 103 52.5 91ZM50 66H110', stroke: '#E6C07C' },
      { d: createEllipsePath(49, 59, 2.6) + createEllipsePath(111, 59, 2.6), fill: '#E6C07C' },
    ],
  },
  windowsill: {
    background: ['#EFDDBC', '#E2C89C'],
    layers: [
      { d: 'M42 94V50A38 38 0 0 1 118 50V94Z', fill: '#BFE0EA' },
      { d: createEllipsePath(97, 38, 10), fill: '#F8C95C' },
      { d: 'M42 78Q62 66 84 78T118 74V94H42Z', fill: '#9CC08A' },
      {
        d: 'M42 94V50A38 38 0 0 1 118 50V94M80 12V94M42 54H118',
        stroke: '#FFFCF4',
        strokeWidth: 4,
      },
      { d: 'M42 100H118L104 120H14Z', fill: '#FFF6D8', opacity: 0.55 },
      { d: 'M32 97H128', stroke: '#FFFCF4', strokeWidth: 7 },
      {
        d: 'M104 82C92 78 92 68 93 65C100 68 103 73 104 78C103 68 108 62 114 60C116 70 112 78 104 82Z',
        fill: '#3F7A55',
      },
      { d: 'M95 81H113L110 94H98Z', fill: '#BC6A48' },
      ...createCrystalPointLayers('translate(61 94)', '#D9A23E'),
    ],
  },
  bedside: {
    background: ['#232A4C', '#414572'],
    layers: [
      { d: createEllipsePath(60, 46, 46), fill: '#FFE3A0', opacity: 0.08 },
      { d: createEllipsePath(60, 46, 32), fill: '#FFE3A0', opacity: 0.12 },
      {
        d: `M122 16A12 12 0 1 0 133 34A11 11 0 0 1 122 16Z${createStarPath(135, 19, 3.5)}`,
        fill: '#F4E7C2',
      },
      { d: 'M58 56H62V66C74 72 72 88 67 92H53C48 88 46 72 58 66Z', fill: '#C9B07C' },
      { d: 'M48 28H72L81 58H39Z', fill: '#FFE9B4' },
      { d: 'M30 97H130V120H30Z', fill: '#6B4A3E' },
      { d: 'M26 95H134', stroke: '#94694F', strokeWidth: 6 },
      { d: `M38 120V104H122V120${createEllipsePath(80, 112, 2)}`, stroke: '#B58E68' },
      ...createCrystalPointLayers('translate(102 92)', '#A784D8'),
    ],
  },
  desk: {
    background: ['#CFDDD2', '#AFC6B9'],
    layers: [
      { d: 'M96 18H128V44H96Z', fill: '#FBF6E9', stroke: '#8E6846', strokeWidth: 2 },
      { d: 'M100 40 109 27 115 35 118 31 124 40Z', fill: '#7FA590' },
      { d: 'M0 92H160V120H0Z', fill: '#B98C5E' },
      { d: 'M0 104H160V120H0Z', fill: '#8E6846' },
      { d: 'M30 48H88V88H30Z', fill: '#F7F4EA', stroke: '#2F423C', strokeWidth: 4 },
      { d: 'M39 59H62M39 68H79M39 76H72', stroke: '#B4C4BA', strokeWidth: 3 },
      { d: 'M27 90H91L96 97H22Z', fill: '#E0E2DC' },
      ...createCrystalPointLayers('translate(123 97) rotate(18) scale(0.65)', '#3F9A82'),
      ...createCrystalPointLayers('translate(113 98)', '#4FB096'),
    ],
  },
} satisfies Record<string, LayeredArtwork>;
