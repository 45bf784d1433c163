import type { FC } from 'react';
import { useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import Svg, { G, Line, Rect, Text } from 'react-native-svg';

import { useAppTheme } from '@/hooks/useAppTheme';
import { useFormatter } from '@/hooks/useFormatter';
import { FONT_FAMILIES } from '@/theme/fonts';
import { listAxisTicks } from '@/utils/listAxisTicks';

export interface BarPair {
  key: string;
  axisLabel: string;
  /** Read by screen readers. */
  description: string;
  actualKwh?: number;
  expectedKwh?: number;
}

export interface ComparisonBarsProps {
  pairs: BarPair[];
  selectedKey?: string;
  onSelect: (key: string) => void;
}

const AXIS_WIDTH = 36;
const PLOT_TOP = 10;
const PLOT_HEIGHT = 180;
const BASELINE = PLOT_TOP + PLOT_HEIGHT;
const HEIGHT = BASELINE + 24;
const MAX_BAR_WIDTH = 22;

/** Vertical bars of actual beside expected energy. */
export const ComparisonBars: FC<ComparisonBarsProps> = ({
  pairs,
  selectedKey,
  onSelect,
}) => {
  const { colors } = useAppTheme();
  const { formatNumber } = useFormatter();
  const [width, setWidth] = useState(0);

  const ticks = listAxisTicks(
    Math.max(
      ...pairs.flatMap(pair => [pair.actualKwh ?? 0, pair.expectedKwh ?? 0]),
    ),
  );
  const getHeight = (kwh: number): number =>
    (PLOT_HEIGHT * kwh) / Math.max(...ticks);
  const slotWidth = (width - AXIS_WIDTH) / pairs.length;
  const barWidth = Math.min(MAX_BAR_WIDTH, slotWidth * 0.36);
  const labelProps = {
    fontFamily: FONT_FAMILIES.regular,
    fontSize: 11,
    fill: colors.onSurfaceVariant,
  };

  return (
    <View
      style={styles.chart}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
    >
      {width > AXIS_WIDTH && (
        <Svg width={width} height={HEIGHT} aria-hidden>
          {ticks.map(tick => (
            <G
              key={tick}
              transform={`translate(0 ${BASELINE - getHeight(tick)})`}
            >
              <Line x1={AXIS_WIDTH} x2={width} stroke={colors.outlineVariant} />
              <Text {...labelProps} x={AXIS_WIDTH - 5} y={4} textAnchor="end">
                {formatNumber(tick, 1)}
              </Text>
            </G>
          ))}
          {pairs.map(({ key, axisLabel, actualKwh, expectedKwh }, index) => (
            <G
              key={key}
              transform={`translate(${AXIS_WIDTH + (index + 0.5) * slotWidth} ${BASELINE})`}
            >
              {key === selectedKey && (
                <Rect
                  x={-slotWidth / 2}
                  y={-BASELINE}
                  width={slotWidth}
                  height={HEIGHT}
                  rx={6}
                  fill={colors.sun}
                  opacity={0.2}
                />
              )}
              {actualKwh !== undefined && (
                <Rect
                  x={
                    expectedKwh === undefined ? -barWidth / 2 : -barWidth - 0.5
                  }
                  y={-getHeight(actualKwh)}
                  width={barWidth}
                  height={getHeight(actualKwh)}
                  rx={2}
                  fill={colors.chartActual}
                />
              )}
              {expectedKwh !== undefined && (
                <Rect
                  x={0.5}
                  y={-getHeight(expectedKwh)}
                  width={barWidth}
                  height={getHeight(expectedKwh)}
                  rx={2}
                  fill={colors.chartExpected}
                />
              )}
              <Text {...labelProps} y={16} textAnchor="middle">
                {slotWidth < 32 ? axisLabel.charAt(0) : axisLabel}
              </Text>
            </G>
          ))}
        </Svg>
      )}
      <View style={[StyleSheet.absoluteFill, styles.slots]}>
        {pairs.map(({ key, description }) => (
          <Pressable
            key={key}
            role="button"
            aria-label={description}
            style={styles.slot}
            onPress={() => onSelect(key)}
          />
        ))}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  chart: { height: HEIGHT },
  slots: { flexDirection: 'row', left: AXIS_WIDTH },
  slot: { flex: 1 },
});
