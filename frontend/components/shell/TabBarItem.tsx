import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';

interface TabBarItemProps {
  label: string;
  icon: LucideIcon;
  isSelected: boolean;
  onPress: () => void;
}

export function TabBarItem({ label, icon, isSelected, onPress }: TabBarItemProps): ReactNode {
  return (
    <Pressable
      role="tab"
      aria-selected={isSelected}
      // Five labels cannot grow with the text size, so iOS enlarges one on a long press.
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={label}
      onPress={onPress}
      className="flex-1 items-center justify-center gap-0.5 active:opacity-60"
    >
      <View
        className={clsx(
          'h-[30px] w-12 items-center justify-center rounded-full',
          isSelected ? 'bg-primary' : 'bg-surface',
        )}
      >
        <Icon icon={icon} color={isSelected ? 'onPrimary' : 'foregroundMuted'} />
      </View>
      <Text
        variant="label"
        color={isSelected ? 'foreground' : 'foregroundMuted'}
        allowFontScaling={false}
        numberOfLines={1}
      >
        {label}
      </Text>
    </Pressable>
  );
}
