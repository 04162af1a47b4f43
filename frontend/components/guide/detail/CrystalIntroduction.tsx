import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Crystal } from '@/api/generated/endpoints';
import { Text } from '@/components/ui/Text';
import { formatMaterialKind } from '@/utils/crystalFormatting';

interface CrystalIntroductionProps {
  crystal: Crystal;
}

export function CrystalIntroduction({ crystal }: CrystalIntroductionProps): ReactNode {
  return (
    <View className="gap-1">
      <Text variant="overline" color="accentForeground">
        {formatMaterialKind(crystal)}
      </Text>
      <Text role="heading" variant="title">
        {crystal.name}
      </Text>
      <Text>{crystal.summary}</Text>
      {crystal.aliases.length > 0 && (
        <Text variant="caption" color="foregroundMuted">
          Also called {crystal.aliases.join(', ')}
        </Text>
      )}
    </View>
  );
}
