import type { ReactNode } from 'react';
import { View } from 'react-native';
import { BackButton } from './BackButton';
import { Text } from './Text';

interface NavigationBarProps {
  title: string;
  actions?: ReactNode;
}

/** The back button and title of a pushed screen. */
export function NavigationBar({ title, actions }: NavigationBarProps): ReactNode {
  return (
    <View className="flex-row items-center gap-3 px-gutter pb-3 pt-4">
      <BackButton />
      <Text
        role="heading"
        variant="heading"
        maxFontSizeMultiplier={1.2}
        numberOfLines={2}
        className="flex-1"
      >
        {title}
      </Text>
      {actions}
    </View>
  );
}
