import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import type { CrystalSystem } from '@/api/generated/endpoints';
import { useThemeColors } from '@/hooks/useThemeColors';

const OUTLINE_PATHS: Record<CrystalSystem, string> = {
  cubic: 'M3 8H16V21H3ZM3 8 8 3H21V16L16 21M16 8 21 3',
  tetragonal: 'M6 6H14V22H6ZM6 6 10 2H18V18L14 22M14 6 18 2',
  hexagonal: 'M4 5 8 2H16L20 5 16 8H8ZM4 5V19L8 22H16L20 19V5M8 8V22M16 8V22',
  trigonal: 'M4 3H20L12 8ZM4 3V17L12 22 20 17V3M12 8V22',
  orthorhombic: 'M2 9H19V19H2ZM2 9 5 6H22V16L19 19M19 9 22 6',
  monoclinic: 'M7 7H17L12 21H2ZM7 7 12 3H22L17 17 12 21M17 7 22 3',
  triclinic: 'M6 6 16 9 12 22 2 19ZM6 6 12 2 22 5 18 18 12 22M16 9 22 5',
  amorphous: 'M10 4C15 2 21 6 21 12S16 21 11 20 2 18 3 13 6 6 10 4Z',
};

interface CrystalSystemIconProps {
  system: CrystalSystem;
}

/** A line drawing of the typical prism of `system`. */
export function CrystalSystemIcon({ system }: CrystalSystemIconProps): ReactNode {
  const colors = useThemeColors();
  return (
    <View aria-hidden>
      <Svg width={22} height={22} viewBox="0 0 24 24">
        <Path
          d={OUTLINE_PATHS[system]}
          fill="none"
          stroke={colors.accentForeground}
          strokeWidth={1.4}
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}
