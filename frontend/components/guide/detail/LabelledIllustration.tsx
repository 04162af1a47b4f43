import type { ReactNode } from 'react';
import { View } from 'react-native';
import { CrystalIllustration } from '@/components/guide/illustration/CrystalIllustration';
import { PhotoBadge } from '@/components/ui/PhotoBadge';
import type { IllustratedCrystal } from '@/utils/illustration/types';

interface LabelledIllustrationProps {
  crystal: IllustratedCrystal;
  /** The height at the top that the status bar overlaps. */
  topInset?: number;
  /** The height at the bottom that other content overlaps. */
  bottomInset?: number;
}

/** Fills its parent with a drawing of `crystal`, marked so that nobody takes it for a specimen. */
export function LabelledIllustration({
  crystal,
  topInset,
  bottomInset = 0,
}: LabelledIllustrationProps): ReactNode {
  return (
    <>
      <CrystalIllustration crystal={crystal} topInset={topInset} />
      <View className="absolute left-[5%] h-11 justify-center" style={{ bottom: bottomInset }}>
        <PhotoBadge label="Illustration" />
      </View>
    </>
  );
}
