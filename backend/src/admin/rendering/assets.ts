import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import express, { Router } from 'express';
import { ADMIN_BASE_PATH } from '../adminPaths.ts';

const resolvePackageFile = createRequire(import.meta.url).resolve;

const DIRECTORIES_BY_URL_PATH = {
  '/assets/fonts/fraunces': path.dirname(resolvePackageFile('@fontsource/fraunces')),
  '/assets/fonts/inter': path.dirname(resolvePackageFile('@fontsource-variable/inter')),
  '/assets': path.join(import.meta.dirname, '../assets'),
};

// Changes at each start, so a browser fetches its cached assets again after a release.
const ASSET_VERSION = Date.now().toString(36);

const iconsByName = new Map<string, string>();

export function createAssetRouter(): Router {
  const router = Router();
  for (const [urlPath, directory] of Object.entries(DIRECTORIES_BY_URL_PATH)) {
    router.use(urlPath, express.static(directory, { maxAge: '7d', redirect: false }));
  }
  return router;
}

export function getAssetUrl(assetPath: string): string {
  return `${ADMIN_BASE_PATH}/assets/${assetPath}?v=${ASSET_VERSION}`;
}

/** Returns the SVG markup of a lucide icon. `iconName` must not come from a request. */
export function readIcon(iconName: string): string {
  let markup = iconsByName.get(iconName);
  if (!markup) {
    markup = readFileSync(resolvePackageFile(`lucide-static/icons/${iconName}.svg`), 'utf8');
    iconsByName.set(iconName, markup);
  }
  return markup;
}
