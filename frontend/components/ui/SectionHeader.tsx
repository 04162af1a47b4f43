import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './Text';

interface SectionHeaderProps {
  title: string;
  action?: ReactNode;
}

export function SectionHeader({ title, action }: SectionHeaderProps): ReactNode {
  return (
    <View className="mt-2 flex-row items-center justify-between gap-3">
      <Text role="heading" variant="section" className="shrink">
        {title}
      </Text>
      {action}
    </View>
  );
}
