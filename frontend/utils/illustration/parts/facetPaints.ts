import { createSequence } from '@/utils/sequence';
import { createLinearGradient, createRadialGradient } from '../gradients';
import type { Material } from '../material';
import type { Gradient } from '../types';
import { HIGHLIGHT_COLOR } from './lighting';

/** The gradients that all crystals of one specimen share, which keeps the SVG small. */
export interface FacetPaints {
  /** Face fills, from the darkest to the lightest. */
  faces: Gradient[];
  colorZone: Gradient;
  innerGlow: Gradient;
  lightReflection: Gradient;
  darkReflection: Gradient;
  glare: Gradient;
  edge: Gradient;
}

const FACE_TONE_COUNT = 8;

function createFaceGradient({ getPrimary, isMetallic, gloss }: Material, tone: number): Gradient {
  if (isMetallic) {
    return createLinearGradient(
      60,
      [0, getPrimary(tone + 0.05)],
      [0.28, getPrimary(tone + 0.36)],
      [0.62, getPrimary(tone - 0.3)],
      [1, getPrimary(tone + 0.02)],
    );
  }
  // Light passes through the crystal and brightens the foot of its shaded faces.
  const spread = (tone > 0 ? 0.3 : -0.26) * gloss;
  return createLinearGradient(75, [0, getPrimary(tone + spread)], [1, getPrimary(tone - spread)]);
}

export function createFacetPaints(material: Material): FacetPaints {
  const { getPrimary, getSecondary, contrast } = material;
  const [zoneColor, lightColor, darkColor] = [getSecondary(0), getPrimary(0.7), getPrimary(-0.85)];
  return {
    faces: createSequence(FACE_TONE_COUNT, (fraction) =>
      createFaceGradient(material, (fraction * 2 - 1.12) * contrast),
    ),
    colorZone: createLinearGradient(90, [0.45, zoneColor, 0], [1, zoneColor, 0.75]),
    innerGlow: createRadialGradient(
      [0.62, 0.55],
      0.45,
      [0, getPrimary(0.4), 0.45],
      [1, getPrimary(0.2), 0],
    ),
    lightReflection: createLinearGradient(
      80,
      [0, lightColor, 0],
      [0.5, lightColor, 0.42],
      [1, lightColor, 0],
    ),
    darkReflection: createLinearGradient(
      90,
      [0, darkColor, 0.6],
      [0.6, darkColor, 0.12],
      [1, darkColor, 0.4],
    ),
    glare: createLinearGradient(70, [0, HIGHLIGHT_COLOR, 0.6], [0.85, HIGHLIGHT_COLOR, 0]),
    edge: createLinearGradient(55, [0.1, getPrimary(1)], [1, getPrimary(0.8), 0.2]),
  };
}
