import type { FC, PropsWithChildren } from 'react';
import Svg from 'react-native-svg';

import type { Size } from '@/hooks/useLayoutSize';

export interface ChartSvgProps extends Size, PropsWithChildren {}

/** Stretches the drawing to its parent, because `width` is an estimate at first. */
export const ChartSvg: FC<ChartSvgProps> = ({ width, height, children }) => (
  <Svg
    width="100%"
    height={height}
    viewBox={`0 0 ${width} ${height}`}
    preserveAspectRatio="none"
    aria-hidden
  >
    {children}
  </Svg>
);
