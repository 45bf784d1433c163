import { memo } from 'react';
import { Line } from 'react-native-svg';

import { useAppTheme } from '@/hooks/useAppTheme';

import { AxisLabel } from './AxisLabel';

export interface GridLineProps {
  label: string;
  y: number;
  startX: number;
  endX: number;
}

/** A horizontal line inside a chart's Svg, with its value on the left. */
export const GridLine = memo<GridLineProps>(({ label, y, startX, endX }) => {
  const { colors } = useAppTheme();
  return (
    <>
      <Line
        x1={startX}
        x2={endX}
        y1={y}
        y2={y}
        stroke={colors.outlineVariant}
      />
      <AxisLabel x={startX - 5} y={y + 4} textAnchor="end">
        {label}
      </AxisLabel>
    </>
  );
});
