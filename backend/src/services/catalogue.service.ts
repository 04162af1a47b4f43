import { hash } from 'node:crypto';
import { gzipSync } from 'node:zlib';
import type { AppContext } from '../config/context.ts';
import { crystals } from '../models/crystal.model.ts';
import type { Crystal } from '../validators/crystal.validator.ts';

export interface SerializedCatalogue {
  json: string;
  gzippedJson: Buffer;
  etag: string;
}

export function listCrystals(context: AppContext): Crystal[] {
  return context.database
    .select()
    .from(crystals)
    .all()
    .map(({ content }) => ({ ...content, photos: [] }))
    .sort((first, second) => first.name.localeCompare(second.name, 'en-GB'));
}

export function getSerializedCatalogue(context: AppContext): SerializedCatalogue {
  const json = JSON.stringify({ items: listCrystals(context) });
  return { json, gzippedJson: gzipSync(json), etag: `W/"${hash('sha256', json, 'base64url')}"` };
}
