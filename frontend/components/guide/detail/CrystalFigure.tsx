import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Crystal } from '@/api/generated/endpoints';
import { PhotoImage } from '@/components/ui/PhotoImage';
import { Text } from '@/components/ui/Text';
import { LabelledIllustration } from './LabelledIllustration';

interface CrystalFigureProps {
  crystal: Crystal;
}

/** The first photo or the illustration of `crystal`, above its name. */
export function CrystalFigure({ crystal }: CrystalFigureProps): ReactNode {
  const photo = crystal.photos.at(0);
  return (
    <View className="flex-1">
      <View aria-hidden className="aspect-[5/4] overflow-hidden bg-surface-muted">
        {photo ? (
          <PhotoImage photo={photo} isCompact />
        ) : (
          <LabelledIllustration crystal={crystal} />
        )}
      </View>
      <Text variant="row" maxFontSizeMultiplier={1.3} className="pl-3.5 pr-1 pt-3">
        {crystal.name}
      </Text>
    </View>
  );
}
