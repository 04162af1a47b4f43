import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { HeroCard } from '@/components/ui/HeroCard';
import { Text } from '@/components/ui/Text';
import { useAppDispatch } from '@/hooks/useAppStore';
import { useRequireSignIn } from '@/hooks/useRequireSignIn';
import { openWebsiteLink } from '@/store/linkThunks';

export function GuestBanner(): ReactNode {
  const dispatch = useAppDispatch();
  const requireSignIn = useRequireSignIn();
  return (
    <HeroCard className="gap-1.5">
      <Text variant="overline" color="accent">
        Your website account
      </Text>
      <Text role="heading" variant="heading" color="onHero" className="pr-16">
        See new pieces before anyone else
      </Text>
      <Text color="onHeroMuted" className="pr-20">
        Spend points, collect prizes and back up your collection.
      </Text>
      <View className="mt-3 flex-row flex-wrap gap-2">
        <Button label="Sign in" variant="accent" className="grow" onPress={requireSignIn} />
        <Button
          label="Create account"
          variant="heroOutline"
          className="grow"
          onPress={() => dispatch(openWebsiteLink('registrationUrl'))}
        />
      </View>
    </HeroCard>
  );
}
