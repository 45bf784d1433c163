import type { MD3Theme } from 'react-native-paper';
import { MD3DarkTheme, MD3LightTheme } from 'react-native-paper';

import { FONT_FAMILIES } from './fonts';
import type { Palette } from './palettes';
import { DARK_PALETTE, LIGHT_PALETTE } from './palettes';

export type SonnensollTheme = MD3Theme & { colors: Palette };

const getFontFamily = (variant: string): string => {
  if (/^(display|headline)/.test(variant)) {
    return FONT_FAMILIES.bold;
  }
  return /^(title|label)/.test(variant)
    ? FONT_FAMILIES.semiBold
    : FONT_FAMILIES.regular;
};

const fonts = Object.fromEntries(
  Object.entries(MD3LightTheme.fonts).map(([variant, font]) => [
    variant,
    {
      ...font,
      fontFamily: getFontFamily(variant),
      fontWeight: 'normal',
      letterSpacing: 0,
    },
  ]),
) as MD3Theme['fonts'];

const createTheme = (base: MD3Theme, palette: Palette): SonnensollTheme => ({
  ...base,
  fonts,
  colors: {
    ...base.colors,
    ...palette,
    backdrop: 'rgba(24, 18, 12, 0.55)',
    elevation: {
      level0: 'transparent',
      level1: palette.card,
      level2: palette.card,
      level3: palette.dialog,
      level4: palette.dialog,
      level5: palette.dialog,
    },
  },
});

export const LIGHT_THEME = createTheme(MD3LightTheme, LIGHT_PALETTE);
export const DARK_THEME = createTheme(MD3DarkTheme, DARK_PALETTE);
