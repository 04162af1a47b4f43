import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { useAndroidBackButton } from '@/hooks/useAndroidBackButton';
import { useGoBack } from '@/hooks/useGoBack';

interface FinderNavigationBarProps {
  /** Undefined on the first question, where Back leaves the screen. */
  onPreviousQuestion: (() => void) | undefined;
}

export function FinderNavigationBar({ onPreviousQuestion }: FinderNavigationBarProps): ReactNode {
  const leaveScreen = useGoBack();
  useAndroidBackButton(onPreviousQuestion);

  return (
    <View className="flex-row items-center gap-3 px-gutter pb-3 pt-4">
      <IconButton icon={ChevronLeft} label="Back" onPress={onPreviousQuestion ?? leaveScreen} />
      <Text role="heading" variant="section" maxFontSizeMultiplier={1.4} className="flex-1">
        Find your crystal
      </Text>
      <IconButton icon={X} label="Close quiz" onPress={leaveScreen} />
    </View>
  );
}
