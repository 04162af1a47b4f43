import { fireEvent, render, screen } from '@testing-library/react-native';
import { NativeWebView } from '@/services/NativeWebView';

jest.mock('react-native-webview', () => ({ WebView: jest.requireActual('react-native').View }));
jest.mock('expo-constants', () => ({ expoConfig: jest.requireActual('@/app.json').expo }));

const REPLAY_URL = 'https://video.example/replays/1';

function renderWebView(props) {
  render(<NativeWebView url={REPLAY_URL} label="Replay" {...props} />);
  return screen.getByLabelText('Replay');
}

it('sends the bundle id as the referrer', () => {
  expect(renderWebView()).toHaveProp('source', {
    uri: REPLAY_URL,
    headers: { Referer: 'https://uk.co.fernstone.app' },
  });
});

it.each([
  ['https://video.example/next', true],
  ['about:blank', true],
  ['http://video.example/next', false],
  ['intent://video.example/next', false],
  ['file:///documents/photo.jpg', false],
])('answers a navigation to %s with %s', (url, expectedResult) => {
  expect(renderWebView().props.onShouldStartLoadWithRequest({ url })).toBe(expectedResult);
});

it.each(['error', 'httpError', 'renderProcessGone', 'contentProcessDidTerminate'])(
  'reports the %s event as an error',
  (eventName) => {
    const onError = jest.fn();

    fireEvent(renderWebView({ onError }), eventName);

    expect(onError).toHaveBeenCalledTimes(1);
  },
);
