import type { Response } from 'express';
import { getSerializedCatalogue } from '../services/guide/catalogueCache.service.ts';
import type { ApiRequest } from './request.ts';

export function handleListCrystals({ context, request, response }: ApiRequest): Response {
  const { json, gzippedJson, etag } = getSerializedCatalogue(context);
  // Express answers 304 itself when If-None-Match matches the ETag.
  response.type('json').vary('Accept-Encoding').set({ ETag: etag, 'Cache-Control': 'no-cache' });
  if (!request.acceptsEncodings('gzip')) return response.send(json);
  return response.set('Content-Encoding', 'gzip').send(gzippedJson);
}
