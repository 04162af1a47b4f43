import type { Lustre } from '@/api/generated/endpoints';
import { createColorRamp, getLightness, isPaleColor, type ColorRamp } from './color';
import type { IllustratedCrystal } from './types';

interface Finish {
  /** Scales the difference in tone between lit and shaded faces. */
  contrast: number;
  /** The strength of highlights, from 0 to 1. */
  gloss: number;
  /** The visibility of internal reflections, from 0 to 1. */
  clarity: number;
}

export interface Material extends Finish {
  getPrimary: ColorRamp;
  getSecondary: ColorRamp;
  isMetallic: boolean;
  isPale: boolean;
}

const FINISHES: Record<Lustre, Finish> = {
  adamantine: { contrast: 0.92, gloss: 1, clarity: 1 },
  vitreous: { contrast: 0.78, gloss: 0.9, clarity: 0.9 },
  resinous: { contrast: 0.7, gloss: 0.8, clarity: 0.75 },
  greasy: { contrast: 0.55, gloss: 0.65, clarity: 0.4 },
  pearly: { contrast: 0.6, gloss: 0.75, clarity: 0.45 },
  silky: { contrast: 0.55, gloss: 0.65, clarity: 0.3 },
  waxy: { contrast: 0.52, gloss: 0.65, clarity: 0.35 },
  metallic: { contrast: 0.95, gloss: 1, clarity: 0 },
  submetallic: { contrast: 0.75, gloss: 0.7, clarity: 0 },
  dull: { contrast: 0.5, gloss: 0.5, clarity: 0 },
};

/** Body colours darker than this CIE lightness transmit progressively less light. */
const FULL_CLARITY_LIGHTNESS = 36;

export function createMaterial({ lustre, illustrationColours }: IllustratedCrystal): Material {
  const finish = FINISHES[lustre];
  const lightness = getLightness(illustrationColours.primary);
  return {
    ...finish,
    clarity: finish.clarity * Math.min(1, lightness / FULL_CLARITY_LIGHTNESS) ** 2,
    getPrimary: createColorRamp(illustrationColours.primary),
    getSecondary: createColorRamp(illustrationColours.secondary),
    isMetallic: lustre === 'metallic' || lustre === 'submetallic',
    isPale: isPaleColor(illustrationColours.primary),
  };
}
