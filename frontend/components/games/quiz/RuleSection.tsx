import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';

interface RuleSectionProps {
  title: string;
  text: string;
}

export function RuleSection({ title, text }: RuleSectionProps): ReactNode {
  return (
    <View className="gap-1 p-3.5">
      <Text role="heading" variant="row">
        {title}
      </Text>
      <Text selectable color="foregroundMuted">
        {text}
      </Text>
    </View>
  );
}
