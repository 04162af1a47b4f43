import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { CrystalImage } from '@/components/guide/CrystalImage';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { MOON_PHASES, type MoonPhase } from '@/constants/moon';
import { useCrystal } from '@/hooks/useCrystal';

interface MoonFolkloreCardProps {
  phase: MoonPhase;
}

/** Omits the phase's crystal if the catalogue on this device lacks it. */
export function MoonFolkloreCard({ phase }: MoonFolkloreCardProps): ReactNode {
  const router = useRouter();
  const { label, folklore, crystalId } = MOON_PHASES[phase];
  const crystal = useCrystal(crystalId);
  return (
    <ListGroup>
      <View className="gap-1 p-3.5">
        <Text variant="overline" color="accentForeground">
          {label} folklore
        </Text>
        <Text>{folklore}</Text>
      </View>
      {crystal && (
        <ListRow
          title={crystal.name}
          subtitle="A crystal for this moon"
          leading={
            <CrystalImage
              crystal={crystal}
              size="thumbnail"
              className="h-12 w-12 rounded-control"
            />
          }
          onPress={() => router.navigate(`/crystal/${crystal.id}`)}
        />
      )}
    </ListGroup>
  );
}
