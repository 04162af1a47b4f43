import { useRouter } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { Pressable, useWindowDimensions, View } from 'react-native';
import type { Crystal } from '@/api/generated/endpoints';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { CARD_GAP, SCREEN_PADDING } from '@/constants/theme';
import { CrystalGallery } from './CrystalGallery';

interface ComparisonColumnProps {
  crystal: Crystal;
}

/** A half-width gallery above a link to the guide entry of `crystal`. */
export function ComparisonColumn({ crystal }: ComparisonColumnProps): ReactNode {
  const router = useRouter();
  const { width: windowWidth } = useWindowDimensions();
  const width = (windowWidth - 2 * SCREEN_PADDING - CARD_GAP) / 2;
  return (
    <View style={{ width }}>
      <Card className="items-center">
        <CrystalGallery crystal={crystal} width={width} height={width * 1.15} />
      </Card>
      <Pressable
        role="link"
        aria-label={`Read about ${crystal.name}`}
        onPress={() => router.push(`/crystal/${crystal.id}`)}
        className="min-h-11 flex-row items-center gap-1 py-2 active:opacity-60"
      >
        <Text variant="row" maxFontSizeMultiplier={1.3} className="shrink">
          {crystal.name}
        </Text>
        <Icon icon={ChevronRight} size={16} color="accentForeground" />
      </Pressable>
    </View>
  );
}
