import { FakeBackgroundTask } from '@/dev/FakeBackgroundTask';
import { FakePushGateway } from '@/dev/FakePushGateway';
import { StubWebView } from '../StubWebView';

export function createServices() {
  return {
    pushGateway: new FakePushGateway(),
    backgroundTask: new FakeBackgroundTask(),
    WebView: StubWebView,
  };
}
