import { useRouter } from 'expo-router';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { memo, type ReactNode } from 'react';
import { Keyboard, Pressable, View } from 'react-native';
import type { Crystal } from '@/api/generated/endpoints';
import { OwnershipTag } from '@/components/collection/OwnershipTag';
import { CrystalImage } from '@/components/guide/CrystalImage';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { formatHardnessRange, formatShortMaterialKind } from '@/utils/crystalFormatting';

interface CrystalRowProps {
  crystal: Crystal;
  /** The alias through which a search found `crystal`. */
  matchedAlias: string | null;
}

// Memoised, so that a keystroke renders only the rows that it changes.
export const CrystalRow = memo(function CrystalRow({
  crystal,
  matchedAlias,
}: CrystalRowProps): ReactNode {
  const router = useRouter();

  function openCrystal(): void {
    Keyboard.dismiss();
    router.navigate(`/crystal/${crystal.id}`);
  }

  return (
    <Pressable role="link" onPress={openCrystal} className="pl-gutter pr-8 active:bg-surface-muted">
      <View className="flex-row items-center gap-3 border-b border-border py-2">
        <CrystalImage
          crystal={crystal}
          size="thumbnail"
          className="h-16 w-16 rounded-card border border-border"
        />
        <View className="flex-1 items-start">
          <Text variant="row">{crystal.name}</Text>
          {matchedAlias === null ? (
            // Separate texts, so that a narrow row never wraps inside the hardness range.
            <View className="flex-row flex-wrap gap-x-1 self-stretch">
              <Text variant="caption" color="foregroundMuted">
                {formatShortMaterialKind(crystal)} ·
              </Text>
              <Text variant="caption" color="foregroundMuted">
                Hardness {formatHardnessRange(crystal)}
              </Text>
            </View>
          ) : (
            <Text variant="captionMedium" color="accentForeground">
              Also called {matchedAlias}
            </Text>
          )}
          <View className="flex-row flex-wrap gap-x-1.5 self-stretch">
            <OwnershipTag crystalId={crystal.id} className="mt-0.5" />
            {crystal.hazards.length > 0 && (
              <Tag
                label="Handle with care"
                tone="warning"
                icon={TriangleAlert}
                className="mt-0.5"
              />
            )}
          </View>
        </View>
      </View>
    </Pressable>
  );
});
