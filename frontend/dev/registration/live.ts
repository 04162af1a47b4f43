import { BrowserPushGateway } from '../BrowserPushGateway';
import { FakeBackgroundTask } from '../FakeBackgroundTask';
import { FakeWebView } from '../FakeWebView';
import type { FeatureServices } from '@/services/registration/live';

export function createServices(): Partial<FeatureServices> {
  return {
    pushGateway: new BrowserPushGateway(),
    backgroundTask: new FakeBackgroundTask(),
    WebView: FakeWebView,
  };
}
