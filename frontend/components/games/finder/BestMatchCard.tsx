import { useRouter } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { StarField } from '@/components/games/artwork/StarField';
import { CrystalImage } from '@/components/guide/CrystalImage';
import { HeroCard } from '@/components/ui/HeroCard';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import type { FinderMatch } from '@/utils/crystalFinder';
import { ReasonList } from './ReasonList';

interface BestMatchCardProps {
  match: FinderMatch;
}

export function BestMatchCard({ match: { crystal, reasons } }: BestMatchCardProps): ReactNode {
  const router = useRouter();
  return (
    <Pressable
      role="link"
      onPress={() => router.navigate(`/crystal/${crystal.id}`)}
      className="active:opacity-80"
    >
      <HeroCard hasMotif={false} className="gap-3">
        <View className="items-center">
          <StarField />
          <View className="rounded-b-card rounded-t-[101px] border border-accent p-1">
            <CrystalImage
              crystal={crystal}
              size="full"
              className="h-52 w-48 rounded-b-xl rounded-t-[96px]"
            />
          </View>
        </View>
        <View className="items-center">
          <Text variant="overline" color="accent">
            Your crystal is
          </Text>
          <Text role="heading" variant="title" color="onHero" className="text-center">
            {crystal.name}
          </Text>
        </View>
        <View className="max-w-full self-center">
          <ReasonList reasons={reasons} isOnHero />
        </View>
        <View className="flex-row items-center justify-center gap-1">
          <Text variant="bodyStrong" color="accent" className="shrink">
            See it in the guide
          </Text>
          <Icon icon={ChevronRight} size={18} color="accent" />
        </View>
      </HeroCard>
    </Pressable>
  );
}
