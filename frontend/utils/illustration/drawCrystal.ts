import type { Habit } from '@/api/generated/endpoints';
import { createRandom } from '@/utils/random';
import { drawAcicular } from './habits/acicular';
import { drawBotryoidal } from './habits/botryoidal';
import { drawBranching } from './habits/branching';
import {
  drawCubic,
  drawDodecahedral,
  drawFragment,
  drawOctahedral,
  drawRhombohedral,
  drawTabular,
} from './habits/solids';
import { drawConicalShell, drawSharkTooth, drawTrilobite } from './habits/fossils';
import { drawGeode } from './habits/nodules';
import { drawBladed, drawCluster, drawPoint, drawPrismatic } from './habits/prisms';
import { drawRosette } from './habits/rosette';
import { drawShell } from './habits/shell';
import { drawBanded, drawFibrous, drawGranular, drawMassive, drawVeined } from './habits/tumbled';
import { createMaterial } from './material';
import { createScene, type Scene } from './scene';
import type { DrawShapes, IllustratedCrystal } from './types';
import { findVariant, type Variant } from './variants';

const HABIT_DRAW_FUNCTIONS: Record<Habit, DrawShapes> = {
  point: drawPoint,
  cluster: drawCluster,
  prismatic: drawPrismatic,
  cubic: drawCubic,
  octahedral: drawOctahedral,
  dodecahedral: drawDodecahedral,
  rhombohedral: drawRhombohedral,
  tabular: drawTabular,
  bladed: drawBladed,
  acicular: drawAcicular,
  fibrous: drawFibrous,
  rosette: drawRosette,
  botryoidal: drawBotryoidal,
  banded: drawBanded,
  geode: drawGeode,
  granular: drawGranular,
  veined: drawVeined,
  massive: drawMassive,
  fragment: drawFragment,
  branching: drawBranching,
  shell: drawShell,
};

/** No habit describes the shape of these fossils. */
const FOSSIL_DRAW_FUNCTIONS: Partial<Record<Variant, DrawShapes>> = {
  sharkTooth: drawSharkTooth,
  trilobite: drawTrilobite,
  conicalShell: drawConicalShell,
};

/** Draws `crystal` in its habit and colours. The same id always gives the same scene. */
export function drawCrystal(crystal: IllustratedCrystal): Scene {
  const variant = findVariant(crystal.id);
  const drawShapes =
    (variant && FOSSIL_DRAW_FUNCTIONS[variant]) ?? HABIT_DRAW_FUNCTIONS[crystal.habit];
  const context = { random: createRandom(crystal.id), material: createMaterial(crystal), variant };
  return createScene(drawShapes(context));
}
