import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';

interface DetailSectionProps {
  title: string;
  icon: LucideIcon;
  text?: string;
  children?: ReactNode;
  onLayout?: ViewProps['onLayout'];
}

export function DetailSection({
  title,
  icon,
  text,
  children,
  onLayout,
}: DetailSectionProps): ReactNode {
  return (
    <View className="gap-3 pt-5" onLayout={onLayout}>
      <View className="flex-row items-center gap-2.5">
        <Icon icon={icon} color="accentForeground" />
        <Text role="heading" variant="section" className="shrink">
          {title}
        </Text>
        <View className="ml-1 h-px flex-1 bg-border" />
      </View>
      {text !== undefined && (
        <Text selectable className="leading-6">
          {text}
        </Text>
      )}
      {children}
    </View>
  );
}
