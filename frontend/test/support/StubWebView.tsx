import { View } from 'react-native';

/** Loads nothing. A test reads its `url` prop and fires its `load` and `error` events. */
export function StubWebView({ label, ...props }) {
  return <View accessibilityLabel={label} {...props} />;
}
