import { useRouter } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Crystal } from '@/api/generated/endpoints';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { CrystalFigure } from './CrystalFigure';

interface SimilarCrystalCardProps {
  crystal: Crystal;
  similarCrystal: Crystal;
  difference: string;
}

export function SimilarCrystalCard({
  crystal,
  similarCrystal,
  difference,
}: SimilarCrystalCardProps): ReactNode {
  const router = useRouter();
  return (
    <Card onPress={() => router.push(`/crystal/${crystal.id}/compare/${similarCrystal.id}`)}>
      <View className="flex-row gap-0.5">
        <CrystalFigure crystal={crystal} />
        <CrystalFigure crystal={similarCrystal} />
      </View>
      <Text color="foregroundMuted" className="px-3.5 pb-3 pt-2">
        {difference}
      </Text>
      <View className="flex-row items-center gap-2 border-t border-border px-3.5 py-3">
        <Text variant="bodyStrong" color="accentForeground" className="flex-1">
          Compare side by side
        </Text>
        <Icon icon={ChevronRight} size={18} color="accentForeground" />
      </View>
    </Card>
  );
}
