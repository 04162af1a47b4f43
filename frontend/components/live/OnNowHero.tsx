import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { LiveSession } from '@/api/generated/endpoints';
import { Button } from '@/components/ui/Button';
import { HeroCard } from '@/components/ui/HeroCard';
import { Text } from '@/components/ui/Text';
import { useAppDispatch } from '@/hooks/useAppStore';
import { openExternalLink } from '@/store/linkThunks';
import { formatTime } from '@/utils/dateFormatting';
import { OnNowBadge } from './OnNowBadge';

interface OnNowHeroProps {
  session: LiveSession;
}

export function OnNowHero({ session }: OnNowHeroProps): ReactNode {
  const dispatch = useAppDispatch();
  const { title, startsAt, watchUrl } = session;

  return (
    <HeroCard className="gap-3">
      <View className="flex-row flex-wrap items-center gap-x-3 gap-y-1">
        <OnNowBadge />
        <Text variant="captionMedium" color="onHeroMuted">
          Since {formatTime(new Date(startsAt))}
        </Text>
      </View>
      <Text role="heading" variant="heading" color="onHero" className="max-w-[85%]">
        {title}
      </Text>
      <Text color="onHeroMuted" className="mb-1">
        {watchUrl
          ? 'See something you love? Claim it in the chat and we’ll hold it for you.'
          : 'We’re setting up the stream. You can watch from here as soon as it’s ready.'}
      </Text>
      <Button
        label="Watch"
        icon={Play}
        variant="accent"
        isDisabled={!watchUrl}
        onPress={() => watchUrl && dispatch(openExternalLink(watchUrl))}
      />
    </HeroCard>
  );
}
