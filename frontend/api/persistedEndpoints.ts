import type { generatedApi } from './generated/endpoints';

/** An `account` response depends on who is signed in, and is deleted at sign-in and sign-out. */
type Persistence = 'public' | 'account';

/** The only queries whose responses are stored on the device for offline use. */
export const PERSISTED_ENDPOINTS: Record<string, Persistence> = {
  getShopSettings: 'public',
} satisfies Partial<Record<keyof typeof generatedApi.endpoints, Persistence>>;
