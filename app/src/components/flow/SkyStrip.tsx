import type { FC } from 'react';
import { Circle, G, Path } from 'react-native-svg';

import type { FlowHour } from '@sonnensoll/core/flow';

import { ICON_PATHS } from '@/components/icons/iconPaths';
import { useAppTheme } from '@/hooks/useAppTheme';

import type { ChartScale } from './curvePaths';

const ICON_GRID_SIZE = 24;

export interface SkyStripProps {
  hours: FlowHour[];
  scale: ChartScale;
}

/** A sun, cloud or moon above each hour of a chart, or a dot without weather. */
export const SkyStrip: FC<SkyStripProps> = ({ hours, scale: { getX } }) => {
  const { colors } = useAppTheme();
  const iconScale = (getX(1) - getX(0)) / ICON_GRID_SIZE;
  return hours.map(({ sky: { condition } }, hourIndex) => (
    <G
      key={hourIndex}
      transform={`translate(${getX(hourIndex + 0.5)} 11) scale(${Math.min(iconScale, 0.8)}) translate(-12 -12)`}
    >
      {condition === 'sunny' && (
        <Path
          d={ICON_PATHS.sun}
          fill={colors.sun}
          stroke={colors.sun}
          strokeWidth={2.5}
          strokeLinecap="round"
        />
      )}
      {condition === 'partlyCloudy' && (
        <Circle cx={16} cy={8} r={6.5} fill={colors.sun} />
      )}
      {(condition === 'cloudy' || condition === 'partlyCloudy') && (
        <Path d={ICON_PATHS.cloud} fill={colors.outline} />
      )}
      {condition === 'night' && (
        <Path d={ICON_PATHS.moon} fill={colors.outline} opacity={0.45} />
      )}
      {condition === 'pending' && (
        <Circle cx={12} cy={12} r={2.5} fill={colors.outline} />
      )}
    </G>
  ));
};
