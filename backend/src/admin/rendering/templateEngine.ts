import path from 'node:path';
import type { Express } from 'express';
import nunjucks from 'nunjucks';
import { getAssetUrl, readIcon } from './assets.ts';
import { templateFilters } from './filters.ts';

const TEMPLATES_DIRECTORY = path.join(import.meta.dirname, '../templates');

export function configureTemplateEngine(app: Express): void {
  const engine = new nunjucks.Environment(new nunjucks.FileSystemLoader(TEMPLATES_DIRECTORY), {
    autoescape: true,
    trimBlocks: true,
  });
  for (const [name, filter] of Object.entries(templateFilters)) engine.addFilter(name, filter);
  engine.addGlobal('getAssetUrl', getAssetUrl).addGlobal('readIcon', readIcon).express(app);
  app.set('view engine', 'njk');
}
