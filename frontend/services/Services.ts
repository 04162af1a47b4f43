import type { SqlConnection } from '@/database/Database';
import type { ImageCache } from './imageCache';
import type { LinkOpener } from './linkOpener';
import type { NetworkMonitor } from './networkMonitor';

/** Everything that the app needs from its device. An entry point supplies the implementations. */
export interface Services {
  /** The server's origin followed by `/api/v1`. */
  apiBaseUrl: string;
  openSqlConnection: () => Promise<SqlConnection>;
  networkMonitor: NetworkMonitor;
  imageCache: ImageCache;
  linkOpener: LinkOpener;
}
