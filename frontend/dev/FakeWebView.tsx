import type { ReactNode } from 'react';
import type { WebViewProps } from '@/services/NativeWebView';

const PLAYER_DOCUMENT = `
  <body style="display: grid; place-content: center; gap: 8px; height: 100vh; margin: 0;
               color: white; background: black; font: 13px system-ui; text-align: center">
    <svg width="56" height="56" style="margin: auto">
      <circle cx="28" cy="28" r="28" fill="white" /><path d="M22 17v22l18-11z" />
    </svg>
    On a phone, the video plays here.
  </body>`;

/** Shows an inline document in place of `url`, so the preview contacts no outside host. */
export function FakeWebView({ label, onLoad, onError }: WebViewProps): ReactNode {
  return (
    <iframe
      title={label}
      srcDoc={PLAYER_DOCUMENT}
      onLoad={() => (navigator.onLine ? onLoad() : onError())}
      style={{ width: '100%', height: '100%', border: 0 }}
    />
  );
}
