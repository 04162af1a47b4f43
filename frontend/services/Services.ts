import type { ComponentType } from 'react';
import type { SqlConnection } from '@/database/Database';
import type { BackgroundTask } from './backgroundTask';
import type { CheckoutBrowser } from './checkoutBrowser';
import type { FileSharer } from './fileSharer';
import type { ImageCache } from './imageCache';
import type { LinkOpener } from './linkOpener';
import type { DatePickerProps } from './NativeDatePicker';
import type { WebViewProps } from './NativeWebView';
import type { NetworkMonitor } from './networkMonitor';
import type { PhotoPicker } from './photoPicker';
import type { PhotoStore } from './photoStore';
import type { PushGateway } from './PushGateway';
import type { TokenStore } from './tokenStore';

/** Everything that the app needs from its device. An entry point supplies the implementations. */
export interface Services {
  /** The server's origin followed by `/api/v1`. */
  apiBaseUrl: string;
  openSqlConnection: () => Promise<SqlConnection>;
  tokenStore: TokenStore;
  networkMonitor: NetworkMonitor;
  imageCache: ImageCache;
  linkOpener: LinkOpener;
  fileSharer: FileSharer;
  photoPicker: PhotoPicker;
  photoStore: PhotoStore;
  checkoutBrowser: CheckoutBrowser;
  pushGateway: PushGateway;
  backgroundTask: BackgroundTask;
  WebView: ComponentType<WebViewProps>;
  DatePicker: ComponentType<DatePickerProps>;
}
