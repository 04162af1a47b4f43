import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './Text';

interface TitleBarProps {
  title: string;
  overline?: string;
  actions?: ReactNode;
}

/** The large title of a tab screen. */
export function TitleBar({ title, overline, actions }: TitleBarProps): ReactNode {
  return (
    <View className="min-h-[72px] flex-row items-center gap-2 px-gutter pb-3 pt-4">
      <View className="flex-1">
        {overline !== undefined && (
          <Text variant="overline" color="accentForeground" maxFontSizeMultiplier={1.3}>
            {overline}
          </Text>
        )}
        <Text
          role="heading"
          variant="title"
          maxFontSizeMultiplier={1.1}
          numberOfLines={1}
          adjustsFontSizeToFit
        >
          {title}
        </Text>
      </View>
      {actions}
    </View>
  );
}
