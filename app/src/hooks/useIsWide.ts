import { useWindowDimensions } from 'react-native';

import { WIDE_LAYOUT_MIN_WIDTH } from '@/theme/dimensions';

export const useIsWide = (): boolean =>
  useWindowDimensions().width >= WIDE_LAYOUT_MIN_WIDTH;
