import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { useIsTextLarge } from '@/hooks/useIsTextLarge';
import { Icon } from './Icon';
import { Text } from './Text';

const ROW_CLASSES = 'min-h-14 flex-row items-center gap-3 px-3.5 py-2.5';

interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: LucideIcon;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Makes the row a button with a chevron. */
  onPress?: () => void;
}

export function ListRow({
  title,
  subtitle,
  icon,
  leading,
  trailing,
  onPress,
}: ListRowProps): ReactNode {
  const isTextLarge = useIsTextLarge();
  const content = (
    <>
      {leading}
      {icon && !isTextLarge && (
        <View className="h-9 w-9 items-center justify-center rounded-full bg-surface-muted">
          <Icon icon={icon} size={18} />
        </View>
      )}
      <View className={clsx('flex-1 flex-row items-center gap-x-3', isTextLarge && 'flex-wrap')}>
        <View className={isTextLarge ? 'grow basis-2/3' : 'flex-1'}>
          <Text variant="bodyStrong">{title}</Text>
          {subtitle !== undefined && (
            <Text variant="caption" color="foregroundMuted">
              {subtitle}
            </Text>
          )}
        </View>
        {trailing}
      </View>
    </>
  );
  if (!onPress) return <View className={ROW_CLASSES}>{content}</View>;
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      className={clsx(ROW_CLASSES, 'active:opacity-60')}
    >
      {content}
      <Icon icon={ChevronRight} size={18} color="foregroundMuted" />
    </Pressable>
  );
}
