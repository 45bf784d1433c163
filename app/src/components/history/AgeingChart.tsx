import type { FC } from 'react';
import { StyleSheet, View } from 'react-native';
import { Circle, Polyline } from 'react-native-svg';

import { getYear } from '@sonnensoll/core/calendar';
import type { AgeingTrend } from '@sonnensoll/core/history';

import { AxisLabel, estimateLabelWidth } from '@/components/charts/AxisLabel';
import { ChartSvg } from '@/components/charts/ChartSvg';
import { GridLine } from '@/components/charts/GridLine';
import { useChartWidth } from '@/components/charts/useChartWidth';
import { useAppTheme } from '@/hooks/useAppTheme';
import { useFormatter } from '@/hooks/useFormatter';
import { listAxisTicks } from '@/utils/listAxisTicks';

export type AgeingChartProps = Pick<AgeingTrend, 'periods'>;

const AXIS_WIDTH = 40;
const LABEL_OVERHANG = 12;
const PLOT_HEIGHT = 130;
const BASELINE = 10 + PLOT_HEIGHT;
const HEIGHT = BASELINE + 24;
/** A narrower axis would make a small change look dramatic. */
const MIN_AXIS_SPAN_PCT = 20;

/** One point per twelve-month period, and the regression line. */
export const AgeingChart: FC<AgeingChartProps> = ({ periods }) => {
  const { colors } = useAppTheme();
  const { formatPercent } = useFormatter();
  const [width, handleLayout] = useChartWidth();

  const points = periods.map(({ to, ratio, fittedRatio }) => ({
    year: getYear(to),
    percent: 100 * ratio,
    fittedPercent: 100 * fittedRatio,
  }));
  const percents = points.flatMap(point => [
    point.percent,
    point.fittedPercent,
  ]);
  const minPercent = 10 * Math.floor(Math.min(...percents) / 10);
  const tickOffsets = listAxisTicks(
    Math.max(MIN_AXIS_SPAN_PCT, Math.max(...percents) - minPercent),
  );
  const getY = (percent: number): number =>
    BASELINE -
    (PLOT_HEIGHT * (percent - minPercent)) / Math.max(...tickOffsets);

  const years = points.map(({ year }) => year);
  const firstYear = Math.min(...years);
  const slotWidth =
    (width - AXIS_WIDTH - LABEL_OVERHANG) /
    (Math.max(...years) - firstYear + 1);
  const getX = (year: number): number =>
    AXIS_WIDTH + (year - firstYear + 0.5) * slotWidth;
  const labelInterval = Math.ceil(
    estimateLabelWidth(years.map(String)) / slotWidth,
  );

  return (
    <View
      accessible
      role="img"
      aria-label={points
        .map(({ year, percent }) => `${year}: ${formatPercent(percent, 1)}`)
        .join(', ')}
      style={styles.chart}
      onLayout={handleLayout}
    >
      <ChartSvg width={width} height={HEIGHT}>
        {tickOffsets.map(offset => (
          <GridLine
            key={offset}
            label={formatPercent(minPercent + offset)}
            y={getY(minPercent + offset)}
            startX={AXIS_WIDTH}
            endX={width}
          />
        ))}
        {years
          .filter(year => (year - firstYear) % labelInterval === 0)
          .map(year => (
            <AxisLabel key={year} x={getX(year)} y={BASELINE + 16}>
              {year}
            </AxisLabel>
          ))}
        <Polyline
          points={points.flatMap(({ year, fittedPercent }) => [
            getX(year),
            getY(fittedPercent),
          ])}
          fill="none"
          stroke={colors.tertiary}
          strokeWidth={2}
          strokeLinecap="round"
        />
        {points.map(({ year, percent }) => (
          <Circle
            key={year}
            cx={getX(year)}
            cy={getY(percent)}
            r={4}
            fill={colors.chartActual}
          />
        ))}
      </ChartSvg>
    </View>
  );
};

const styles = StyleSheet.create({ chart: { height: HEIGHT } });
