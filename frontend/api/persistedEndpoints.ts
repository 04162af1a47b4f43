import * as collection from './registration/collection';
import * as shop from './registration/shop';
import * as account from './registration/account';
import * as live from './registration/live';
import * as games from './registration/games';
import * as social from './registration/social';
import type { generatedApi } from './generated/endpoints';

/** An `account` response depends on who is signed in, and is deleted at sign-in and sign-out. */
type Persistence = 'public' | 'account';

/** The only queries whose responses are stored on the device for offline use. */
export const PERSISTED_ENDPOINTS: Record<string, Persistence> = {
  getShopSettings: 'public',
  ...collection.persistedEndpoints,
  ...shop.persistedEndpoints,
  ...account.persistedEndpoints,
  ...live.persistedEndpoints,
  ...games.persistedEndpoints,
  ...social.persistedEndpoints,
} satisfies Partial<Record<keyof typeof generatedApi.endpoints, Persistence>>;
