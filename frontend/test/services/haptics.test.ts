import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';
import { playSelectionHaptic, playSuccessHaptic } from '@/services/haptics';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  selectionAsync: jest.fn(async () => undefined),
  notificationAsync: jest.fn(async () => undefined),
}));

it('plays the selection haptic', () => {
  playSelectionHaptic();

  expect(selectionAsync).toHaveBeenCalled();
});

it('plays the success haptic', () => {
  playSuccessHaptic();

  expect(notificationAsync).toHaveBeenCalledWith(NotificationFeedbackType.Success);
});
