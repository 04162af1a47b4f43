import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Hazard } from '@/api/generated/endpoints';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { HAZARD_LABELS } from '@/constants/careLabels';

interface HazardTileProps {
  hazard: Hazard;
}

export function HazardTile({ hazard }: HazardTileProps): ReactNode {
  return (
    <View accessible className="flex-row gap-3 rounded-card bg-danger-surface p-3.5">
      <Icon icon={TriangleAlert} color="danger" />
      <View className="flex-1 gap-0.5">
        <Text variant="captionStrong" color="danger">
          Handle with care: {HAZARD_LABELS[hazard.kind].toLowerCase()}
        </Text>
        <Text variant="caption">{hazard.warning}</Text>
      </View>
    </View>
  );
}
