import type { ArtworkLayer, LayeredArtwork } from '@/types/artwork';
import { createEllipsePath } from '@/utils/svgPaths';

/** Returns a conifer whose trunk ends at (`x`, `y`). */
function createTreeLayer(x: number, y: number, scale: number, fill: string): ArtworkLayer {
  return {
    d: 'M0-50 8-34H4L12-20H7L16-6H2V0H-2V-6H-16L-7-20H-12L-4-34H-8Z',
    fill,
    transform: `translate(${x} ${y}) scale(${scale})`,
  };
}

/** Returns a flower whose head is centred on (`x`, `y`). */
function createFlowerLayers(x: number, y: number, fill: string): ArtworkLayer[] {
  return [
    { d: `M${x} ${y}Q${x + 4} ${y + 18} ${x} 120`, stroke: '#35663F', strokeWidth: 1.4 },
    ...[0, 60, 120].map((angle) => ({
      d: createEllipsePath(x, y, 8, 3),
      fill,
      transform: `rotate(${angle} ${x} ${y})`,
    })),
    { d: createEllipsePath(x, y, 2.6), fill: '#E9AE3A' },
  ];
}

/** The pictures for the answers that choose a landscape. */
export const LANDSCAPE_ARTWORK = {
  forest: {
    background: ['#E6EBCB', '#A9C8A4'],
    layers: [
      { d: createEllipsePath(88, 36, 14), fill: '#FFFBE6' },
      { d: 'M0 78Q50 62 90 74T160 68V120H0Z', fill: '#8DB394' },
      ...[14, 46, 68, 104, 146].map((x) => createTreeLayer(x, 78, 0.7, '#8DB394')),
      { d: 'M0 92Q60 78 160 92V120H0Z', fill: '#55876A' },
      ...[8, 58, 108, 152].map((x) => createTreeLayer(x, 93, 0.95, '#55876A')),
      { d: 'M0 104Q80 96 160 106V120H0Z', fill: '#27513F' },
      { d: 'M82 86C70 98 88 102 62 120H100C108 102 78 98 85 86Z', fill: '#DCCDA0' },
      createTreeLayer(34, 112, 1.75, '#27513F'),
      createTreeLayer(129, 112, 1.5, '#27513F'),
    ],
  },
  sea: {
    background: ['#BCDCE8', '#FFF0D2'],
    layers: [
      { d: createEllipsePath(52, 62, 17), fill: '#FFF9E8' },
      { d: 'M0 64H160V120H0Z', fill: '#79B4C6' },
      { d: 'M38 69H66M44 74H60', stroke: '#FFF9E8', strokeWidth: 1.5 },
      { d: 'M104 30V68H82ZM107 38 122 68H107Z', fill: '#FFFFFF' },
      { d: 'M84 71H123L116 79H91Z', fill: '#A9523E' },
      { d: 'M0 84Q20 74 40 82T80 81T120 80T160 80V120H0Z', fill: '#4A91AE' },
      { d: 'M0 96Q24 106 50 96T104 96T160 92V120H0Z', fill: '#E9F4F4' },
      { d: 'M0 98Q24 110 50 99T104 100T160 95V120H0Z', fill: '#276788' },
      { d: 'M36 28q5-4 9 1q4-5 9-1M60 18q4-3 6 1q3-4 7-1', stroke: '#456B7E', strokeWidth: 1.3 },
    ],
  },
  mountain: {
    background: ['#B7B4DA', '#FBD9C4'],
    layers: [
      { d: createEllipsePath(120, 40, 12), fill: '#FFF6E4' },
      { d: 'M0 76 26 48 56 80 104 70 130 48 160 78V120H0Z', fill: '#A39EC4' },
      { d: 'M8 108 74 22 148 108Z', fill: '#77789F' },
      { d: 'M74 22 148 108H92L76 76 82 54Z', fill: '#565A84' },
      { d: 'M74 22 99 51 89 48 82 57 73 48 63 55 61 47 53 49Z', fill: '#FFFFFF' },
      { d: 'M74 22 99 51 89 48 82 57Z', fill: '#D9DAF0' },
      { d: 'M0 92Q36 88 72 104T160 94V120H0Z', fill: '#363C60' },
      ...[24, 36, 134].map((x) => createTreeLayer(x, 92 + x / 9, 0.42, '#363C60')),
    ],
  },
  meadow: {
    background: ['#F8DC9C', '#FFF5D8'],
    layers: [
      { d: createEllipsePath(80, 50, 34), fill: '#FFFFFF', opacity: 0.35 },
      { d: createEllipsePath(80, 50, 20), fill: '#F3B648' },
      { d: 'M0 62Q36 50 80 66T160 58V120H0Z', fill: '#C3CE80' },
      { d: 'M0 84Q60 80 100 72T160 76V120H0Z', fill: '#94B468' },
      { d: 'M0 92Q70 86 160 104V120H0Z', fill: '#62935A' },
      ...createFlowerLayers(34, 78, '#FFFFFF'),
      ...createFlowerLayers(56, 98, '#DC5F4C'),
      ...createFlowerLayers(84, 90, '#FFFFFF'),
      ...createFlowerLayers(108, 103, '#EBC4E4'),
      ...createFlowerLayers(127, 80, '#DC5F4C'),
    ],
  },
} satisfies Record<string, LayeredArtwork>;
