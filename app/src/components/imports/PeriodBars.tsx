import type { FC } from 'react';
import { useMemo } from 'react';
import Svg, { Path } from 'react-native-svg';

import type { DateRange } from '@sonnensoll/core/calendar';
import { countDays, countDaysBetween } from '@sonnensoll/core/calendar';
import type { YieldSpan } from '@sonnensoll/core/yields';

import { useAppTheme } from '@/hooks/useAppTheme';

export interface PeriodBarsProps extends DateRange {
  periods: readonly YieldSpan[];
}

const HEIGHT = 72;
/** With more bars, the gaps between them would be thinner than a pixel. */
const MAX_SEPARATED_BAR_COUNT = 100;

/** Shows the mean daily yield of each period, so that gaps and outliers stand out. */
export const PeriodBars: FC<PeriodBarsProps> = ({ periods, from, to }) => {
  const { colors } = useAppTheme();
  const path = useMemo(() => {
    const widthShare = periods.length > MAX_SEPARATED_BAR_COUNT ? 1 : 0.8;
    const bars = periods.map(period => ({
      x: countDaysBetween(from, period.from),
      width: countDays(period) * widthShare,
      kwhPerDay: period.kwh / countDays(period),
    }));
    const maxKwhPerDay = bars.reduce(
      (max, { kwhPerDay }) => Math.max(max, kwhPerDay),
      Number.EPSILON,
    );
    return bars
      .map(({ x, width, kwhPerDay }) => {
        const height = ((HEIGHT * kwhPerDay) / maxKwhPerDay).toFixed(1);
        return `M${x} ${HEIGHT}v-${height}h${width}v${height}z`;
      })
      .join('');
  }, [periods, from]);
  return (
    <Svg
      aria-hidden
      width="100%"
      height={HEIGHT}
      viewBox={`0 0 ${countDays({ from, to })} ${HEIGHT}`}
      preserveAspectRatio="none"
    >
      <Path d={path} fill={colors.chartActual} />
    </Svg>
  );
};
