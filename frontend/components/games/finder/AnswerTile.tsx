import { clsx } from 'clsx';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { CrystalIllustration } from '@/components/guide/illustration/CrystalIllustration';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import type { FinderAnswer } from '@/types/crystalFinder';
import { LayeredArtworkSvg } from './LayeredArtworkSvg';

interface AnswerTileProps {
  answer: FinderAnswer;
  artworkAspectRatio: number;
  isSelected: boolean;
  onPress: () => void;
}

/** One cell of the two-column answer grid. Its selection ring occupies the gap between cells. */
export function AnswerTile({
  answer,
  artworkAspectRatio,
  isSelected,
  onPress,
}: AnswerTileProps): ReactNode {
  const { label, artwork } = answer;
  return (
    <View
      className={clsx(
        'w-1/2 rounded-[21px] border-[2.5px] p-[2.5px]',
        isSelected ? 'border-primary' : 'border-transparent',
      )}
    >
      <Card role="radio" aria-checked={isSelected} onPress={onPress} className="grow">
        <View aria-hidden style={{ aspectRatio: artworkAspectRatio }}>
          {'layers' in artwork ? (
            <LayeredArtworkSvg artwork={artwork} />
          ) : (
            <CrystalIllustration crystal={artwork} />
          )}
        </View>
        <View className="grow justify-center px-2 py-2.5">
          <Text variant="row" maxFontSizeMultiplier={1.3} className="text-center">
            {label}
          </Text>
        </View>
        {isSelected && (
          <View className="absolute right-2 top-2 rounded-full bg-primary p-1.5">
            <Icon icon={Check} size={16} color="onPrimary" />
          </View>
        )}
      </Card>
    </View>
  );
}
