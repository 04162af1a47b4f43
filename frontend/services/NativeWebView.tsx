import Constants from 'expo-constants';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { WebView } from 'react-native-webview';
import { isHttpsUrl } from '@/utils/replayUrl';

export interface WebViewProps {
  url: string;
  /** Read by screen readers; not displayed. */
  label: string;
  /** Android also calls it for a page that failed, before or after `onError`. */
  onLoad: () => void;
  onError: () => void;
}

/** YouTube's player fails with error 153 unless the referrer identifies the app. */
function getReferrer(): string {
  const { ios, android } = Constants.expoConfig ?? {};
  return `https://${Platform.OS === 'ios' ? ios?.bundleIdentifier : android?.package}`;
}

/** Players create empty frames, which load an `about:` URL. */
function isNavigationAllowed({ url }: { url: string }): boolean {
  return isHttpsUrl(url) || url.startsWith('about:');
}

/** Fills its parent with a page that can play video and can navigate only over https. */
export function NativeWebView({ url, label, onLoad, onError }: WebViewProps): ReactNode {
  return (
    <WebView
      accessibilityLabel={label}
      source={{ uri: url, headers: { Referer: getReferrer() } }}
      // The library hands a URL outside this list to another app, without asking the callback below.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={isNavigationAllowed}
      allowsFullscreenVideo
      allowsInlineMediaPlayback
      nestedScrollEnabled
      onLoad={onLoad}
      onError={onError}
      onHttpError={onError}
      onRenderProcessGone={onError}
      onContentProcessDidTerminate={onError}
      style={{ backgroundColor: 'transparent' }}
    />
  );
}
