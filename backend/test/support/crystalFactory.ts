import amethyst from '../../content/crystals/amethyst.json';
import { loadCrystalContent } from '../../src/services/guide/crystalContent.service.ts';

export function buildCrystalContent(overrides = {}) {
  return { ...amethyst, aliases: [], similarCrystals: [], ...overrides };
}

export function createCrystal(context, overrides = {}) {
  const content = buildCrystalContent(overrides);
  loadCrystalContent(context, [content]);
  return content;
}
