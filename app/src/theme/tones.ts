import type { VerdictState } from '@sonnensoll/core/verdict';

import type { IconName } from '@/components/icons/iconPaths';

import type { ColorName } from './palettes';

export type Tone = 'info' | 'accent' | 'success' | 'warning' | 'error';

export const TONE_COLORS: Record<
  Tone,
  { main: ColorName; container: ColorName; onContainer: ColorName }
> = {
  info: {
    main: 'tertiary',
    container: 'tertiaryContainer',
    onContainer: 'onTertiaryContainer',
  },
  accent: {
    main: 'primary',
    container: 'primaryContainer',
    onContainer: 'onPrimaryContainer',
  },
  success: {
    main: 'success',
    container: 'successContainer',
    onContainer: 'onSuccessContainer',
  },
  warning: {
    main: 'warning',
    container: 'warningContainer',
    onContainer: 'onWarningContainer',
  },
  error: {
    main: 'error',
    container: 'errorContainer',
    onContainer: 'onErrorContainer',
  },
};

/** Circle, triangle and octagon tell the states apart without colour. */
export const VERDICT_STYLES: Record<
  VerdictState,
  { tone: Tone; icon: IconName; chartColor: ColorName }
> = {
  normal: { tone: 'success', icon: 'check-circle', chartColor: 'chartNormal' },
  watch: { tone: 'warning', icon: 'alert-triangle', chartColor: 'chartWatch' },
  conspicuous: {
    tone: 'error',
    icon: 'alert-octagon',
    chartColor: 'chartConspicuous',
  },
};
