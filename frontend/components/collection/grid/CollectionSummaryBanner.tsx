import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import { HeroGradient } from '@/components/ui/HeroGradient';
import { Text } from '@/components/ui/Text';
import { useAppSelector } from '@/hooks/useAppStore';
import { selectCollectionItems } from '@/store/collection/collectionSlice';
import { summarizeCollection } from '@/utils/collection/collectionEntries';
import { formatInteger } from '@/utils/counts';
import { formatMoney } from '@/utils/money';

export function CollectionSummaryBanner(): ReactNode {
  const items = useAppSelector(selectCollectionItems);
  const { itemCount, kindCount, totalPaidMinor } = useMemo(
    () => summarizeCollection(items),
    [items],
  );
  const statistics = [
    { value: formatInteger(itemCount), label: itemCount === 1 ? 'piece' : 'pieces' },
    { value: formatInteger(kindCount), label: kindCount === 1 ? 'kind' : 'kinds' },
    { value: formatMoney(totalPaidMinor), label: 'total paid' },
  ];

  return (
    <View className="flex-row flex-wrap gap-y-2 py-3">
      <HeroGradient />
      {statistics.map(({ value, label }) => (
        <View key={label} accessible className="grow items-center px-3">
          <Text variant="heading" color="onHero">
            {value}
          </Text>
          <Text variant="overline" color="accent">
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}
