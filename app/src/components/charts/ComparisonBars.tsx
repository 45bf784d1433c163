import type { FC } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Path } from 'react-native-svg';

import { Icon } from '@/components/icons/Icon';
import type { IconName } from '@/components/icons/iconPaths';
import { useAppTheme } from '@/hooks/useAppTheme';
import { useFormatter } from '@/hooks/useFormatter';
import { listAxisTicks } from '@/utils/listAxisTicks';

import { AxisLabel, estimateLabelWidth } from './AxisLabel';
import { ChartSvg } from './ChartSvg';
import { drawBar } from './drawBar';
import { GridLine } from './GridLine';
import { useChartWidth } from './useChartWidth';

export interface BarPair {
  key: string;
  axisLabel: string;
  /** Used where `axisLabel` does not fit. Without it, labels are skipped. */
  shortAxisLabel?: string;
  /** Read by screen readers. */
  description: string;
  /** Drawn beneath the axis label. */
  icon?: IconName;
  actualKwh?: number;
  /** Stacked on `actualKwh` in a paler colour. */
  mutedKwh?: number;
  expectedKwh?: number;
}

export interface ComparisonBarsProps {
  pairs: BarPair[];
  selectedKey?: string;
  /** Keeps the bars in position when the length of the axis labels changes. */
  minAxisWidth?: number;
  onSelect: (key: string) => void;
}

const PLOT_TOP = 10;
const PLOT_HEIGHT = 180;
const BASELINE = PLOT_TOP + PLOT_HEIGHT;
const HEIGHT = BASELINE + 24;
const ICON_SIZE = 18;
const HIGHLIGHT_ALPHA_HEX = '33';
const MAX_BAR_WIDTH = 22;

/** Vertical bars of actual beside expected energy. */
export const ComparisonBars: FC<ComparisonBarsProps> = ({
  pairs,
  selectedKey,
  minAxisWidth = 0,
  onSelect,
}) => {
  const { colors } = useAppTheme();
  const { formatNumber } = useFormatter();
  const [width, handleLayout] = useChartWidth();

  const ticks = listAxisTicks(
    Math.max(
      ...pairs.flatMap(({ actualKwh = 0, mutedKwh = 0, expectedKwh = 0 }) => [
        actualKwh + mutedKwh,
        expectedKwh,
      ]),
    ),
  );
  const getHeight = (kwh: number): number =>
    (PLOT_HEIGHT * kwh) / Math.max(...ticks);
  const axisWidth = Math.max(
    minAxisWidth,
    estimateLabelWidth(ticks.map(tick => formatNumber(tick, 1))),
  );
  const slotWidth = (width - axisWidth) / pairs.length;
  const hasExpectation = pairs.some(pair => pair.expectedKwh !== undefined);
  const barWidth = Math.min(
    MAX_BAR_WIDTH,
    slotWidth * (hasExpectation ? 0.36 : 0.6),
  );
  const isNarrow =
    slotWidth < estimateLabelWidth(pairs.map(pair => pair.axisLabel));
  const labels = pairs.map(({ axisLabel, shortAxisLabel = axisLabel }) =>
    isNarrow ? shortAxisLabel : axisLabel,
  );
  const labelInterval = Math.ceil(estimateLabelWidth(labels) / slotWidth);
  // A label that is wider than its slot must not reach past the right edge.
  const hasLabel = (index: number): boolean =>
    index % labelInterval === 0 && index + labelInterval / 2 < pairs.length;

  const getCenterX = (index: number): number =>
    axisWidth + (index + 0.5) * slotWidth;
  const getActualOffset = ({ expectedKwh }: BarPair): number =>
    expectedKwh === undefined ? -barWidth / 2 : -barWidth - 0.5;
  // One path per colour, because each SVG element is a native view.
  const drawBars = (
    getKwh: (pair: BarPair) => number | undefined,
    getOffset: (pair: BarPair) => number,
    drawnWidth: number,
  ): string =>
    pairs
      .map((pair, index) =>
        drawBar({
          left: getCenterX(index) + getOffset(pair),
          bottom: BASELINE,
          width: drawnWidth,
          height: getHeight(getKwh(pair) ?? 0),
        }),
      )
      .join('');

  return (
    <View
      style={
        pairs.some(pair => pair.icon) ? styles.chartWithIcons : styles.chart
      }
      onLayout={handleLayout}
    >
      <ChartSvg width={width} height={HEIGHT}>
        {ticks.map((tick, index) => (
          // Keyed by index, so that another period updates the same views.
          <GridLine
            key={index}
            label={formatNumber(tick, 1)}
            y={BASELINE - getHeight(tick)}
            startX={axisWidth}
            endX={width}
          />
        ))}
        <Path
          d={drawBars(
            ({ actualKwh = 0, mutedKwh }) => mutedKwh && actualKwh + mutedKwh,
            pair => getActualOffset(pair) + 0.5,
            barWidth - 1,
          )}
          fill={colors.chartActualMuted}
          stroke={colors.chartActual}
        />
        <Path
          d={drawBars(pair => pair.actualKwh, getActualOffset, barWidth)}
          fill={colors.chartActual}
        />
        <Path
          d={drawBars(
            pair => pair.expectedKwh,
            () => 0.5,
            barWidth,
          )}
          fill={colors.chartExpected}
        />
        {labels.map(
          (label, index) =>
            hasLabel(index) && (
              <AxisLabel key={index} x={getCenterX(index)} y={BASELINE + 16}>
                {label}
              </AxisLabel>
            ),
        )}
      </ChartSvg>
      <View
        style={[StyleSheet.absoluteFill, styles.slots, { left: axisWidth }]}
      >
        {pairs.map(({ key, description, icon }, index) => (
          <Pressable
            testID="chart-slot"
            key={index}
            role="button"
            aria-label={description}
            style={({ pressed }) => [
              styles.slot,
              (pressed || key === selectedKey) && {
                backgroundColor: colors.sun + HIGHLIGHT_ALPHA_HEX,
              },
            ]}
            onPress={() => onSelect(key)}
          >
            {icon && <Icon name={icon} size={ICON_SIZE} />}
          </Pressable>
        ))}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  chart: { height: HEIGHT },
  chartWithIcons: { height: HEIGHT + ICON_SIZE + 4 },
  slots: { flexDirection: 'row' },
  slot: { flex: 1, alignItems: 'center', paddingTop: HEIGHT, borderRadius: 6 },
});
