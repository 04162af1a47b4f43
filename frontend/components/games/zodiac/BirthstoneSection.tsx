import { format } from 'date-fns/format';
import { useRouter } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { CrystalImage } from '@/components/guide/CrystalImage';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import { useAppSelector } from '@/hooks/useAppStore';
import { selectCrystals } from '@/store/guide/catalogueSlice';
import { parseLocalDate } from '@/utils/localDate';
import { listBirthstones } from '@/utils/zodiac';
import { CrystalTileList } from '@/components/games/CrystalTileList';

interface BirthstoneSectionProps {
  /** YYYY-MM-DD */
  birthDate: string;
}

/** Renders nothing if the catalogue has no birthstone for the month. */
export function BirthstoneSection({ birthDate }: BirthstoneSectionProps): ReactNode {
  const router = useRouter();
  const [birthstone, ...alternatives] = listBirthstones(useAppSelector(selectCrystals), birthDate);
  const monthName = format(parseLocalDate(birthDate), 'MMMM');

  if (!birthstone) return null;

  return (
    <>
      <SectionHeader title="Your birthstone" />
      <Card role="link" onPress={() => router.navigate(`/crystal/${birthstone.id}`)}>
        <CrystalImage crystal={birthstone} size="full" className="aspect-[16/10]" />
        <View className="flex-row items-center gap-2 p-3.5">
          <View className="flex-1 gap-0.5">
            <Text variant="overline" color="accentForeground">
              {monthName}
            </Text>
            <Text variant="heading">{birthstone.name}</Text>
            <Text color="foregroundMuted">{birthstone.summary}</Text>
          </View>
          <Icon icon={ChevronRight} size={18} color="foregroundMuted" />
        </View>
      </Card>
      {alternatives.length > 0 && (
        <>
          <SectionHeader title={`Also for ${monthName}`} />
          <CrystalTileList key={monthName} crystals={alternatives} />
        </>
      )}
    </>
  );
}
