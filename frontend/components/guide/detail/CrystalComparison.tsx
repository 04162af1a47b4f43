import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Crystal } from '@/api/generated/endpoints';
import { HeroCard } from '@/components/ui/HeroCard';
import { ListGroup } from '@/components/ui/ListGroup';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import { compareCrystalProperties } from '@/utils/crystalProperties';
import { ComparisonColumn } from './ComparisonColumn';
import { ComparisonTable } from './ComparisonTable';
import { PropertyRow } from './PropertyRow';

interface CrystalComparisonProps {
  crystal: Crystal;
  similarCrystal: Crystal;
}

export function CrystalComparison({ crystal, similarCrystal }: CrystalComparisonProps): ReactNode {
  const { different, shared } = compareCrystalProperties(crystal, similarCrystal);
  const similarity = crystal.similarCrystals.find(
    ({ crystalId }) => crystalId === similarCrystal.id,
  );

  return (
    <ScrollContent>
      <View className="flex-row justify-between">
        <ComparisonColumn crystal={crystal} />
        <ComparisonColumn crystal={similarCrystal} />
      </View>
      {similarity && (
        <HeroCard hasMotif={false} className="gap-1.5">
          <Text role="heading" variant="overline" color="accent">
            How to tell them apart
          </Text>
          <Text color="onHero" className="leading-6">
            {similarity.difference}
          </Text>
        </HeroCard>
      )}
      {different.length > 0 && (
        <>
          <SectionHeader title="Where they differ" />
          <ComparisonTable
            crystalNames={[crystal.name, similarCrystal.name]}
            comparisons={different}
          />
        </>
      )}
      {shared.length > 0 && (
        <>
          <SectionHeader title="What they share" />
          <ListGroup>
            {shared.map(({ label, values }) => (
              <PropertyRow key={label} label={label} value={values[0]} />
            ))}
          </ListGroup>
        </>
      )}
    </ScrollContent>
  );
}
