import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { Pressable } from 'react-native';
import type { Crystal } from '@/api/generated/endpoints';
import { CrystalImage } from '@/components/guide/CrystalImage';
import { Text } from '@/components/ui/Text';

interface CrystalTileProps {
  crystal: Crystal;
}

export function CrystalTile({ crystal }: CrystalTileProps): ReactNode {
  const router = useRouter();
  return (
    <Pressable
      role="link"
      onPress={() => router.navigate(`/crystal/${crystal.id}`)}
      className="mx-1.5 w-[124px] active:opacity-70"
    >
      <CrystalImage
        crystal={crystal}
        size="thumbnail"
        className="mb-1.5 h-36 rounded-b-card rounded-t-[62px] border border-border"
      />
      <Text variant="captionStrong" maxFontSizeMultiplier={1.3} className="text-center">
        {crystal.name}
      </Text>
      {crystal.hazards.length > 0 && (
        <Text variant="label" color="warning" className="text-center">
          Handle with care
        </Text>
      )}
    </Pressable>
  );
}
