import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { CrystalImage } from '@/components/guide/CrystalImage';
import { Text } from '@/components/ui/Text';
import { formatShortMaterialKind } from '@/utils/crystalFormatting';
import type { CrystalMatch } from '@/utils/crystalSearch';
import { OwnershipTag } from './OwnershipTag';

interface CrystalPickerRowProps {
  match: CrystalMatch;
  onSelect: (crystalId: string) => void;
}

export function CrystalPickerRow({
  match: { crystal, alias },
  onSelect,
}: CrystalPickerRowProps): ReactNode {
  return (
    <Pressable
      role="button"
      onPress={() => onSelect(crystal.id)}
      className="px-gutter active:bg-surface-muted"
    >
      <View className="flex-row items-center gap-3 border-b border-border py-2">
        <CrystalImage crystal={crystal} size="thumbnail" className="h-12 w-12 rounded-control" />
        <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
          <View className="max-w-full">
            <Text variant="row">{crystal.name}</Text>
            <Text variant="caption" color="foregroundMuted">
              {alias === null ? formatShortMaterialKind(crystal) : `Also called ${alias}`}
            </Text>
          </View>
          <OwnershipTag crystalId={crystal.id} />
        </View>
      </View>
    </Pressable>
  );
}
