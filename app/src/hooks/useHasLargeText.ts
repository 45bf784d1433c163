import { useWindowDimensions } from 'react-native';

import { useIsWide } from './useIsWide';

/** Side-by-side layouts need this width per unit of `fontScale`. */
const MIN_COLUMN_WIDTH = 300;

/** Whether the text is so large for its column that rows must be stacked. */
export const useHasLargeText = (): boolean => {
  const { width, fontScale } = useWindowDimensions();
  const columnWidth = useIsWide() ? width / 2 : width;
  return columnWidth < MIN_COLUMN_WIDTH * fontScale;
};
