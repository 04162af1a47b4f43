import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Crystal } from '@/api/generated/endpoints';
import { CrystalIllustration } from '@/components/guide/illustration/CrystalIllustration';
import { PhotoBadge } from '@/components/ui/PhotoBadge';

interface LabelledIllustrationProps {
  crystal: Crystal;
  /** The height at the bottom that other content overlaps. */
  bottomInset?: number;
}

/** Fills its parent with a drawing of `crystal`, marked so that nobody takes it for a specimen. */
export function LabelledIllustration({
  crystal,
  bottomInset = 0,
}: LabelledIllustrationProps): ReactNode {
  return (
    <>
      <CrystalIllustration crystal={crystal} />
      <View className="absolute left-[5%] h-11 justify-center" style={{ bottom: bottomInset }}>
        <PhotoBadge label="Illustration" />
      </View>
    </>
  );
}
