import type { Config } from 'tailwindcss';
import plugin from 'tailwindcss/plugin';
import {
  DARK_COLORS,
  FONT_FAMILIES,
  LIGHT_COLORS,
  RADII,
  SCREEN_PADDING,
  TYPE_SCALE,
  type ThemeColors,
} from './constants/theme';

function convertToKebabCase(token: string): string {
  return token.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`);
}

/** Converts each token's name to kebab case and its value with `convertValue`. */
function mapTokens<Value, Result>(
  tokens: Record<string, Value>,
  convertValue: (value: Value, token: string) => Result,
): Record<string, Result> {
  return Object.fromEntries(
    Object.entries(tokens).map(([token, value]) => [
      convertToKebabCase(token),
      convertValue(value, token),
    ]),
  );
}

function createColorVariables(colors: ThemeColors): Record<string, string> {
  return Object.fromEntries(Object.entries(colors).map(([token, color]) => [`--${token}`, color]));
}

export default {
  content: ['./{app,components,services}/**/*.{ts,tsx}', './dev/*.tsx'],
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- its type declaration file is not a module
  presets: [require('nativewind/preset')],
  // The theme follows the system through the variables below. NativeWind 4.2 throws at start-up in
  // its default 'media' mode when the stylesheet loads after its runtime.
  darkMode: 'class',
  theme: {
    colors: {
      transparent: 'transparent',
      black: '#000000',
      white: '#FFFFFF',
      ...mapTokens(LIGHT_COLORS, (_color, token) => `var(--${token})`),
    },
    fontSize: mapTokens(TYPE_SCALE, ({ fontSize, lineHeight }): [string, string] => [
      `${fontSize}px`,
      `${lineHeight}px`,
    ]),
    extend: {
      fontFamily: FONT_FAMILIES,
      borderRadius: mapTokens(RADII, (radius) => `${radius}px`),
      spacing: { gutter: `${SCREEN_PADDING}px` },
    },
  },
  plugins: [
    plugin(({ addBase }) =>
      addBase({
        ':root': createColorVariables(LIGHT_COLORS),
        '@media (prefers-color-scheme: dark)': { ':root': createColorVariables(DARK_COLORS) },
      }),
    ),
  ],
} satisfies Config;
