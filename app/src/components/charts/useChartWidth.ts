import type { LayoutChangeEvent } from 'react-native';
import { useWindowDimensions } from 'react-native';

import { useLayoutSize } from '@/hooks/useLayoutSize';
import { SPACING, WIDE_LAYOUT_MIN_WIDTH } from '@/theme/dimensions';

/** The screen's and the card's padding, on both sides. */
const HORIZONTAL_PADDING = 8 * SPACING;

/**
 * Returns a chart's width and its `onLayout` handler. Before the first layout
 * the width is that of a card's content, so that the first frame is not empty.
 */
export const useChartWidth = (): [
  number,
  (event: LayoutChangeEvent) => void,
] => {
  const windowWidth = useWindowDimensions().width;
  const columnCount = windowWidth >= WIDE_LAYOUT_MIN_WIDTH ? 2 : 1;
  const [size, handleLayout] = useLayoutSize();
  return [
    size?.width ?? windowWidth / columnCount - HORIZONTAL_PADDING,
    handleLayout,
  ];
};
