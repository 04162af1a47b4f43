import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Crystal } from '@/api/generated/endpoints';
import { FolkloreDisclaimer } from '@/components/ui/FolkloreDisclaimer';
import { HeroCard } from '@/components/ui/HeroCard';
import { Text } from '@/components/ui/Text';
import { listFolkloreProperties } from '@/utils/crystalProperties';

interface FolkloreSectionProps {
  crystal: Crystal;
}

export function FolkloreSection({ crystal }: FolkloreSectionProps): ReactNode {
  return (
    <View className="gap-2 pt-5">
      <HeroCard hasMotif={false} className="gap-3">
        <View>
          <Text variant="overline" color="accent">
            Stories and traditions
          </Text>
          <Text role="heading" variant="heading" color="onHero">
            Folklore
          </Text>
        </View>
        <Text selectable color="onHero" className="leading-6">
          {crystal.folklore}
        </Text>
        {listFolkloreProperties(crystal).map(({ label, value }) => (
          <View
            key={label}
            accessible
            className="flex-row flex-wrap justify-between gap-x-4 border-t border-white/15 pt-3"
          >
            <Text color="onHeroMuted">{label}</Text>
            <Text variant="bodyMedium" color="accent">
              {value}
            </Text>
          </View>
        ))}
      </HeroCard>
      <FolkloreDisclaimer />
    </View>
  );
}
