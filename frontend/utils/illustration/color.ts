import { colord, extend } from 'colord';
import lchPlugin from 'colord/plugins/lch';

extend([lchPlugin]);

/** Maps a tone to a colour: -1 is deep shadow, 0 the base colour and 1 a highlight. */
export type ColorRamp = (tone: number) => string;

const TONE_STEP_COUNT = 16;

// Background hues for crystals that have no hue of their own.
const PAPER_HUE = 90;
const GREEN_HUE = 175;
const SLATE_HUE = 225;

export function createColorRamp(baseColor: string): ColorRamp {
  const { l, c, h } = colord(baseColor).toLch();
  // Darkened yellow looks olive unless its hue moves towards orange.
  const shadowHueShift = h > 55 && h < 105 ? -22 : 0;
  const colorsByTone = new Map<number, string>();

  function computeColor(tone: number): string {
    const highlight = {
      l: l + tone * (0.6 + 0.4 * tone) * Math.min(58, 100 - l),
      c: c * (1 + (l < 45 ? 0.5 : 0) * tone) * (1 - 0.85 * tone ** 2),
      h,
    };
    const shadow = {
      l: l + tone * Math.min(54, l * 0.82),
      c: c * (1 - tone * (l > 60 ? 0.2 : -0.35)),
      h: h - tone * shadowHueShift,
    };
    return colord(tone > 0 ? highlight : shadow).toHex();
  }

  return (tone) => {
    const step = Math.round(Math.max(-1, Math.min(1, tone)) * TONE_STEP_COUNT) / TONE_STEP_COUNT;
    const color = colorsByTone.get(step) ?? computeColor(step);
    colorsByTone.set(step, color);
    return color;
  };
}

/** Returns the CIE lightness of `color`, from 0 to 100. */
export function getLightness(color: string): number {
  return colord(color).toLch().l;
}

/** A pale body colour needs a darker background and host rock to stand out. */
export function isPaleColor(color: string): boolean {
  const { l, c } = colord(color).toLch();
  return l - c * 0.3 > 75;
}

interface BackgroundColors {
  center: string;
  edge: string;
}

/** Tints the background with `bodyColor`, at a lightness that sets off white and black crystals. */
export function getBackgroundColors(bodyColor: string, isDarkTheme: boolean): BackgroundColors {
  const { l, c, h } = colord(bodyColor).toLch();
  const isPale = isPaleColor(bodyColor);
  const isNeutral = isPale || c < 9;
  const themeHue = isDarkTheme ? GREEN_HUE : PAPER_HUE;
  const neutralHue = isPale ? SLATE_HUE : themeHue;
  const createTint = (lightness: number, maxChroma: number): string =>
    colord({
      l: lightness,
      c: Math.min(maxChroma, 7 + c * 0.15),
      h: isNeutral ? neutralHue : h,
    }).toHex();

  if (isDarkTheme) {
    return l + c * 0.2 < 29
      ? { center: createTint(47, 5), edge: createTint(21, 5) }
      : { center: createTint(25, 10), edge: createTint(14, 7) };
  }
  return isPale
    ? { center: createTint(87, 8), edge: createTint(77, 12) }
    : { center: createTint(98, 3), edge: createTint(89, 9) };
}
