import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';

interface PropertyRowProps {
  label: string;
  value?: string;
  /** Displayed before `value`. */
  children?: ReactNode;
}

export function PropertyRow({ label, value, children }: PropertyRowProps): ReactNode {
  return (
    <View accessible className="flex-row flex-wrap justify-between gap-x-4 gap-y-1 px-3.5 py-3">
      <Text color="foregroundMuted">{label}</Text>
      <View className="max-w-full flex-row flex-wrap items-center gap-x-2.5 gap-y-1">
        {children}
        {value !== undefined && (
          <Text variant="bodyMedium" className="shrink">
            {value}
          </Text>
        )}
      </View>
    </View>
  );
}
