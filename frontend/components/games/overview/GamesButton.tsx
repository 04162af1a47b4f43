import { useRouter } from 'expo-router';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useAppSelector } from '@/hooks/useAppStore';
import { selectUnseenBadges } from '@/store/games/badgeSlice';

/** Opens the games screen. It has a dot while a new badge has not been seen. */
export function GamesButton(): ReactNode {
  const router = useRouter();
  const hasUnseenBadge = useAppSelector((state) => selectUnseenBadges(state).length > 0);
  return (
    <Pressable
      role="button"
      aria-label={hasUnseenBadge ? 'Fun, new badge' : 'Fun'}
      onPress={() => router.navigate('/games')}
      className="min-h-11 flex-row items-center gap-1.5 rounded-full border border-border bg-surface px-3 active:opacity-60"
    >
      <Icon icon={Sparkles} size={18} color="accentForeground" />
      <Text variant="captionStrong" maxFontSizeMultiplier={1.3}>
        Fun
      </Text>
      {hasUnseenBadge && (
        <View className="absolute -right-0.5 -top-0.5 h-3.5 w-3.5 rounded-full border-2 border-background bg-primary" />
      )}
    </Pressable>
  );
}
