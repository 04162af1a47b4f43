import { hash } from 'node:crypto';
import { FakeResponse } from './fakeApiServer';

/** Returns a 'GET /crystals' handler that honours If-None-Match, as the backend does. */
export function createCatalogueHandler(crystals) {
  const etag = `W/"${hash('sha256', JSON.stringify(crystals))}"`;
  return ({ headers }) =>
    headers['if-none-match'] === etag
      ? new FakeResponse(304)
      : new FakeResponse(200, { items: crystals }, { etag });
}
