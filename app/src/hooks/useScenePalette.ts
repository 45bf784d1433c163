import type { ScenePalette } from '@/theme/scenePalettes';
import { DARK_SCENE_PALETTE, LIGHT_SCENE_PALETTE } from '@/theme/scenePalettes';

import { useAppTheme } from './useAppTheme';

export const useScenePalette = (): ScenePalette =>
  useAppTheme().dark ? DARK_SCENE_PALETTE : LIGHT_SCENE_PALETTE;
