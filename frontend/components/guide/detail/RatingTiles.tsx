import CloudSun from 'lucide-react-native/icons/cloud-sun';
import Droplet from 'lucide-react-native/icons/droplet';
import DropletOff from 'lucide-react-native/icons/droplet-off';
import Droplets from 'lucide-react-native/icons/droplets';
import Parasol from 'lucide-react-native/icons/parasol';
import ScanEye from 'lucide-react-native/icons/scan-eye';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Sun from 'lucide-react-native/icons/sun';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Crystal } from '@/api/generated/endpoints';
import { IMITATION_LABELS, SUNLIGHT_LABELS, WATER_LABELS } from '@/constants/careLabels';
import { RatingTile } from './RatingTile';

const WATER_ICONS = { safe: Droplets, brief: Droplet, avoid: DropletOff };
const SUNLIGHT_ICONS = { safe: Sun, brief: CloudSun, avoid: Parasol };
const IMITATION_ICONS = { low: ShieldCheck, medium: ScanEye, high: ScanEye };
const CARE_TONES = { safe: 'success', brief: 'accent', avoid: 'warning' } as const;
const IMITATION_TONES = { low: 'success', medium: 'accent', high: 'warning' } as const;

interface RatingTilesProps {
  crystal: Crystal;
  onCarePress: () => void;
  onImitationPress: () => void;
}

export function RatingTiles({
  crystal,
  onCarePress,
  onImitationPress,
}: RatingTilesProps): ReactNode {
  const { waterRating, sunlightRating, imitationRisk } = crystal;
  return (
    <View className="flex-row flex-wrap gap-2">
      <RatingTile
        icon={WATER_ICONS[waterRating]}
        label="Water"
        value={WATER_LABELS[waterRating]}
        tone={CARE_TONES[waterRating]}
        onPress={onCarePress}
      />
      <RatingTile
        icon={SUNLIGHT_ICONS[sunlightRating]}
        label="Sunlight"
        value={SUNLIGHT_LABELS[sunlightRating]}
        tone={CARE_TONES[sunlightRating]}
        onPress={onCarePress}
      />
      <RatingTile
        icon={IMITATION_ICONS[imitationRisk]}
        label="Imitated"
        value={IMITATION_LABELS[imitationRisk]}
        tone={IMITATION_TONES[imitationRisk]}
        onPress={onImitationPress}
      />
    </View>
  );
}
