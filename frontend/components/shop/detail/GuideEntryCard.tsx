import { useRouter } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Crystal } from '@/api/generated/endpoints';
import { CrystalImage } from '@/components/guide/CrystalImage';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';

interface GuideEntryCardProps {
  crystal: Crystal;
}

export function GuideEntryCard({ crystal }: GuideEntryCardProps): ReactNode {
  const router = useRouter();
  return (
    <Card
      role="link"
      onPress={() => router.navigate(`/crystal/${crystal.id}`)}
      className="flex-row items-center gap-3 p-3"
    >
      <CrystalImage crystal={crystal} size="thumbnail" className="h-16 w-16 rounded-xl" />
      <View className="flex-1 gap-0.5">
        <Text variant="overline" color="accentForeground">
          In the guide
        </Text>
        <Text variant="row">{crystal.name}</Text>
        <Text variant="caption" color="foregroundMuted">
          Care, origins and spotting fakes
        </Text>
      </View>
      <Icon icon={ChevronRight} size={18} color="foregroundMuted" />
    </Card>
  );
}
