import { describe, expect, test } from 'vitest';

import type { ColorName } from './palettes';
import { DARK_PALETTE, LIGHT_PALETTE } from './palettes';
import { TONE_COLORS } from './tones';

/** Relative luminance as WCAG 2 defines it. */
const computeLuminance = (hexColor: string) =>
  [0.2126, 0.7152, 0.0722].reduce((total, weight, index) => {
    const channel =
      parseInt(hexColor.slice(1 + 2 * index, 3 + 2 * index), 16) / 255;
    return (
      total +
      weight *
        (channel <= 0.04045
          ? channel / 12.92
          : ((channel + 0.055) / 1.055) ** 2.4)
    );
  }, 0);

const COLOR_PAIRS: [ColorName, ColorName][] = [
  ['onPrimary', 'primary'],
  ['onSurfaceVariant', 'card'],
  ['onSurfaceVariant', 'secondaryContainer'],
  ['onSurface', 'primaryContainer'],
  ...Object.values(TONE_COLORS).flatMap(
    ({ main, container, onContainer }): [ColorName, ColorName][] => [
      [main, 'card'],
      [main, 'dialog'],
      [onContainer, container],
    ],
  ),
];

describe.each([
  ['light', LIGHT_PALETTE],
  ['dark', DARK_PALETTE],
])('the %s palette', (_name, palette) => {
  test.each(COLOR_PAIRS)(
    '%s on %s has a contrast of at least 4.5',
    (text, background) => {
      const ratio =
        (computeLuminance(palette[text]) + 0.05) /
        (computeLuminance(palette[background]) + 0.05);
      expect(Math.max(ratio, 1 / ratio)).toBeGreaterThanOrEqual(4.5);
    },
  );
});
