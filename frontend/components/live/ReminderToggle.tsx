import { clsx } from 'clsx';
import BellRing from 'lucide-react-native/icons/bell-ring';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { Pressable } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { MAX_BUTTON_FONT_SCALE } from '@/constants/theme';
import { useReminderSetting } from '@/hooks/useReminderSetting';

export function ReminderToggle(): ReactNode {
  const { isOn, onChange } = useReminderSetting('liveReminders');
  const color = isOn ? 'accent' : 'onAccent';
  return (
    <Pressable
      role="switch"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      className={clsx(
        'min-h-12 grow flex-row items-center justify-center gap-2 rounded-control border border-accent px-3 py-2 active:opacity-70',
        isOn ? 'bg-black/20' : 'bg-accent',
      )}
    >
      <Icon icon={isOn ? CircleCheck : BellRing} size={18} color={color} />
      <Text variant="bodyStrong" maxFontSizeMultiplier={MAX_BUTTON_FONT_SCALE} color={color}>
        Remind me
      </Text>
    </Pressable>
  );
}
