import { AndroidImportance, setNotificationChannelAsync } from 'expo-notifications';
import { Platform } from 'react-native';
import type { LocalNotificationKind } from '@/types/notification';

/** Android lists these names in its settings. A channel's id is its kind. */
const CHANNELS: Record<LocalNotificationKind, { name: string; importance: AndroidImportance }> = {
  liveSession: { name: 'Live sale reminders', importance: AndroidImportance.HIGH },
  liveReservation: { name: 'Live sale claims', importance: AndroidImportance.HIGH },
  stockAlert: { name: 'Stock alerts', importance: AndroidImportance.HIGH },
  fullMoon: { name: 'Full moon reminders', importance: AndroidImportance.DEFAULT },
  prize: { name: 'Prizes and gifts', importance: AndroidImportance.DEFAULT },
  friend: { name: 'Friends', importance: AndroidImportance.DEFAULT },
};

/** Idempotent: Android keeps the user's changes to an existing channel. */
export async function createNotificationChannels(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Promise.all(
    Object.entries(CHANNELS).map(([kind, channel]) => setNotificationChannelAsync(kind, channel)),
  );
}
