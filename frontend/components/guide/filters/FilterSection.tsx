import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';

interface FilterSectionProps {
  title: string;
  children: ReactNode;
}

export function FilterSection({ title, children }: FilterSectionProps): ReactNode {
  return (
    <View className="gap-1 pt-1">
      <Text role="heading" variant="overline" color="foregroundMuted">
        {title}
      </Text>
      {children}
    </View>
  );
}
