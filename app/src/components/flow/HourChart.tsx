import type { FC, ReactNode } from 'react';
import { View } from 'react-native';
import Svg from 'react-native-svg';

import type { FlowHour } from '@sonnensoll/core/flow';

import { AxisLabel, estimateLabelWidth } from '@/components/charts/AxisLabel';
import { GridLine } from '@/components/charts/GridLine';
import { useLayoutSize } from '@/hooks/useLayoutSize';

import type { ChartScale } from './curvePaths';
import { HourCursor } from './HourCursor';

const AXIS_HEIGHT = 20;
const RIGHT_PADDING = 2;
const LABEL_INTERVAL_HOURS = 6;

export interface HourChartProps {
  /** For screen readers. */
  label: string;
  hours: FlowHour[];
  height: number;
  topPadding: number;
  /** Ascending from 0. */
  ticks: number[];
  formatTick: (value: number) => string;
  renderPlot: (scale: ChartScale) => ReactNode;
}

/** The axes of one day, with a cursor on the replayed hour. */
export const HourChart: FC<HourChartProps> = ({
  label,
  hours,
  height,
  topPadding,
  ticks,
  formatTick,
  renderPlot,
}) => {
  const [size, handleLayout] = useLayoutSize();
  const startX = estimateLabelWidth(ticks.map(formatTick));
  const endX = (size?.width ?? 0) - RIGHT_PADDING;
  const baseY = height - AXIS_HEIGHT;
  const scale: ChartScale = {
    getX: hourOffset => startX + ((endX - startX) * hourOffset) / hours.length,
    getY: value => baseY - ((baseY - topPadding) * value) / Math.max(...ticks),
  };
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      onLayout={handleLayout}
      style={{ height }}
    >
      {size && (
        <>
          <Svg width={size.width} height={height} aria-hidden>
            {ticks.map(tick => (
              <GridLine
                key={tick}
                label={formatTick(tick)}
                y={scale.getY(tick)}
                startX={startX}
                endX={endX}
              />
            ))}
            {hours.map(
              ({ clockHour }, hourIndex) =>
                clockHour % LABEL_INTERVAL_HOURS === 0 && (
                  <AxisLabel
                    key={clockHour}
                    x={scale.getX(hourIndex)}
                    y={height - 3}
                  >{`${clockHour}:00`}</AxisLabel>
                ),
            )}
            {renderPlot(scale)}
          </Svg>
          <HourCursor scale={scale} />
        </>
      )}
    </View>
  );
};
