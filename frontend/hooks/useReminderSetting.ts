import { playSelectionHaptic } from '@/services/haptics';
import { selectSettings, updateSettings } from '@/store/settingsSlice';
import { useAppDispatch, useAppSelector } from './useAppStore';
import { useNotificationPermission } from './useNotificationPermission';

interface ReminderSetting {
  isOn: boolean;
  /** Leaves the setting off if the notification permission is refused. */
  onChange: (isOn: boolean) => Promise<void>;
}

/** Returns the props of the switch for a reminder setting. */
export function useReminderSetting(name: 'liveReminders' | 'fullMoonReminder'): ReminderSetting {
  const dispatch = useAppDispatch();
  const { requestPermission } = useNotificationPermission();

  async function handleChange(isOn: boolean): Promise<void> {
    if (isOn && !(await requestPermission())) return;
    playSelectionHaptic();
    await dispatch(updateSettings({ [name]: isOn }));
  }

  return { isOn: useAppSelector(selectSettings)[name], onChange: handleChange };
}
