import type * as collection from './registration/collection';
import type * as shop from './registration/shop';
import type * as live from './registration/live';
import type { ComponentType } from 'react';
import type { SqlConnection } from '@/database/Database';
import type { FileSharer } from './fileSharer';
import type { ImageCache } from './imageCache';
import type { LinkOpener } from './linkOpener';
import type { DatePickerProps } from './NativeDatePicker';
import type { NetworkMonitor } from './networkMonitor';
import type { TokenStore } from './tokenStore';

/** Everything that the app needs from its device. An entry point supplies the implementations. */
export interface Services
  extends collection.FeatureServices, shop.FeatureServices, live.FeatureServices {
  /** The server's origin followed by `/api/v1`. */
  apiBaseUrl: string;
  openSqlConnection: () => Promise<SqlConnection>;
  tokenStore: TokenStore;
  networkMonitor: NetworkMonitor;
  imageCache: ImageCache;
  linkOpener: LinkOpener;
  fileSharer: FileSharer;
  DatePicker: ComponentType<DatePickerProps>;
}
