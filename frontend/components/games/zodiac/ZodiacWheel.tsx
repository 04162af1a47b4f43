import type { ReactNode } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';
import type { ZodiacSign } from '@/api/generated/endpoints';
import { DARK_COLORS, HERO_GRADIENT } from '@/constants/theme';
import { ZODIAC_SIGNS } from '@/constants/zodiac';
import { movePoint, type Point } from '@/utils/illustration/geometry/point';
import { createStarPath } from '@/utils/svgPaths';
import { ZodiacGlyph } from './ZodiacGlyph';

const { accent, onAccent } = DARK_COLORS;
const [INNER_FILL, RING_FILL] = HERO_GRADIENT;

const CENTER: Point = [0, 0];
const TOP_ANGLE = -90;
const SIGN_ANGLE = 360 / ZODIAC_SIGNS.length;
const GLYPH_RING_RADIUS = 80;

/** Returns `count` evenly spaced radial lines. The first lies on a boundary between two signs. */
function createRadialLinesPath(count: number, innerRadius: number, outerRadius: number): string {
  return Array.from({ length: count }, (_, index) => {
    const angle = SIGN_ANGLE / 2 + (index * 360) / count;
    const coordinates = [innerRadius, outerRadius].flatMap((radius) =>
      movePoint(CENTER, angle, radius),
    );
    return `M${coordinates.map((coordinate) => coordinate.toFixed(2)).join(' ')}`;
  }).join('');
}

const DIVIDERS_PATH = createRadialLinesPath(ZODIAC_SIGNS.length, 65, 95);
const TICKS_PATH = createRadialLinesPath(72, 61, 65);

interface ZodiacWheelProps {
  /** Drawn in the centre and highlighted at the top. Null draws a star instead. */
  sign: ZodiacSign | null;
}

/** Fills its parent with the ring of twelve signs, in the same colours in both themes. */
export function ZodiacWheel({ sign }: ZodiacWheelProps): ReactNode {
  const topIndex = sign ? ZODIAC_SIGNS.indexOf(sign) : 0;
  return (
    <Svg aria-hidden width="100%" height="100%" viewBox="-100 -100 200 200">
      <Circle r={98.5} fill={RING_FILL} stroke={accent} strokeWidth={0.9} />
      <Circle r={95} fill="none" stroke={accent} strokeWidth={0.4} />
      <Circle r={65} fill="none" stroke={accent} strokeWidth={0.6} />
      <Circle r={56} fill={INNER_FILL} stroke={accent} strokeWidth={0.4} />
      <Path d={DIVIDERS_PATH + TICKS_PATH} stroke={accent} strokeWidth={0.4} />
      {sign && <Circle cy={-GLYPH_RING_RADIUS} r={12.5} fill={accent} />}
      {ZODIAC_SIGNS.map((ringSign, index) => (
        <ZodiacGlyph
          key={ringSign}
          sign={ringSign}
          color={ringSign === sign ? onAccent : accent}
          center={movePoint(CENTER, TOP_ANGLE - (index - topIndex) * SIGN_ANGLE, GLYPH_RING_RADIUS)}
          size={16}
          strokeWidth={1.5}
        />
      ))}
      {sign ? (
        <ZodiacGlyph sign={sign} color={accent} center={CENTER} size={70} strokeWidth={1.2} />
      ) : (
        <>
          <Path d={createStarPath(0, 0, 28)} fill={accent} opacity={0.5} transform="rotate(45)" />
          <Path d={createStarPath(0, 0, 42)} fill={accent} />
        </>
      )}
    </Svg>
  );
}
