import type { FlowPalette } from '@/theme/flowPalettes';
import { DARK_FLOW_PALETTE, LIGHT_FLOW_PALETTE } from '@/theme/flowPalettes';

import { useAppTheme } from './useAppTheme';

export const useFlowPalette = (): FlowPalette =>
  useAppTheme().dark ? DARK_FLOW_PALETTE : LIGHT_FLOW_PALETTE;
