import { useRouter } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { CrystalImage } from '@/components/guide/CrystalImage';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import type { FinderMatch } from '@/utils/crystalFinder';
import { ReasonList } from './ReasonList';

interface MatchCardProps {
  match: FinderMatch;
}

export function MatchCard({ match: { crystal, reasons } }: MatchCardProps): ReactNode {
  const router = useRouter();
  return (
    <Card
      role="link"
      onPress={() => router.navigate(`/crystal/${crystal.id}`)}
      className="flex-row gap-3 p-3"
    >
      <CrystalImage
        crystal={crystal}
        size="thumbnail"
        className="h-24 w-20 rounded-b-control rounded-t-[40px]"
      />
      <View className="flex-1 gap-1.5">
        <View className="flex-row items-center">
          <Text variant="row" maxFontSizeMultiplier={1.3} className="flex-1">
            {crystal.name}
          </Text>
          <Icon icon={ChevronRight} size={18} color="foregroundMuted" />
        </View>
        <ReasonList reasons={reasons} />
      </View>
    </Card>
  );
}
