import { format } from 'date-fns/format';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';

interface DateTileProps {
  date: Date;
}

export function DateTile({ date }: DateTileProps): ReactNode {
  return (
    <View accessible className="min-w-12 items-center rounded-xl bg-accent-surface px-1.5 py-1">
      <Text variant="overline" color="accentForeground" maxFontSizeMultiplier={1.4}>
        {format(date, 'MMM')}
      </Text>
      <Text variant="section">{format(date, 'd')}</Text>
    </View>
  );
}
