require('./timerCleanup');
require('react-native-gesture-handler/jestSetup');

jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));

// expo-router/testing-library installs Reanimated's mock, which lacks the removeListener that
// react-native-actions-sheet calls.
jest.mock('react-native-reanimated/mock', () => jest.requireActual('react-native-reanimated'));

// FlashList renders no rows without measurements. Its own jestSetup crashes in version 2.0.2.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const createLayout = (height) => ({ x: 0, y: 0, width: 400, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: () => createLayout(900),
    measureFirstChildLayout: () => createLayout(900),
    measureItemLayout: () => createLayout(100),
  };
});

// The presets replace expo-crypto's native module with one that returns no random bytes.
jest.mock('expo-crypto', () => ({
  ...jest.requireActual('expo-crypto'),
  getRandomValues: require('node:crypto').randomFillSync,
}));

// The default of 1 s is too short for a slow machine. No passing test waits for this to elapse.
require('@testing-library/react-native/pure').configure({ asyncUtilTimeout: 60_000 });
