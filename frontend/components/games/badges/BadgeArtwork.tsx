import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg from 'react-native-svg';
import { EnamelLayers } from '@/components/games/artwork/EnamelLayers';
import { EnamelPin } from '@/components/games/artwork/EnamelPin';
import { BADGE_FRAME_PATHS } from '@/constants/enamel/badgeFrames';
import { useThemeColors } from '@/hooks/useThemeColors';
import type { Badge } from '@/types/badge';
import { isBadgeEarned } from '@/utils/badges';
import { convertToLineArt } from '@/utils/enamelShapes';

const LINE_ALPHA_HEX = 'AA';

interface BadgeArtworkProps {
  badge: Badge;
  /** Sets the dimensions. */
  className: string;
}

/** An enamel pin once `badge` is earned, and a line drawing of it until then. */
export function BadgeArtwork({ badge, className }: BadgeArtworkProps): ReactNode {
  const colors = useThemeColors();
  const framePath = BADGE_FRAME_PATHS[badge.category];

  if (isBadgeEarned(badge)) {
    return (
      <View className={className}>
        <EnamelPin artwork={badge.artwork} framePath={framePath} />
      </View>
    );
  }

  const lineColor = colors.accentForeground + LINE_ALPHA_HEX;
  return (
    <View className={className}>
      <Svg aria-hidden width="100%" height="100%" viewBox="-60 -60 120 120">
        <EnamelLayers
          layers={[
            { d: framePath, fill: colors.border, stroke: colors.border },
            { d: framePath, fill: colors.surfaceMuted, stroke: 'none', transform: 'scale(0.91)' },
            ...convertToLineArt(badge.artwork.layers, lineColor, colors.surface),
          ]}
        />
      </Svg>
    </View>
  );
}
