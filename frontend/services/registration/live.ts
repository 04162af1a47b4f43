import type { ComponentType } from 'react';
import { expoBackgroundTask, type BackgroundTask } from '@/services/backgroundTask';
import { createExpoPushGateway } from '@/services/expoPushGateway';
import { NativeWebView, type WebViewProps } from '@/services/NativeWebView';
import type { PushGateway } from '@/services/PushGateway';

export interface FeatureServices {
  pushGateway: PushGateway;
  backgroundTask: BackgroundTask;
  WebView: ComponentType<WebViewProps>;
}

export function createServices(): FeatureServices {
  return {
    pushGateway: createExpoPushGateway(),
    backgroundTask: expoBackgroundTask,
    WebView: NativeWebView,
  };
}
