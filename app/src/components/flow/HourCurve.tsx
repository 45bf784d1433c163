import type { FC } from 'react';
import { G, Path } from 'react-native-svg';

import type { FlowHour } from '@sonnensoll/core/flow';

import type { ChartScale } from './curvePaths';
import { buildCurvePaths } from './curvePaths';

export interface HourCurveProps {
  hours: FlowHour[];
  getValue: (hour: FlowHour) => number | null;
  scale: ChartScale;
  color: string;
  /** Where in its hour a value applies. Defaults to the middle. */
  hourFraction?: number;
}

/** Solid where measured, dotted where estimated, and absent where unknown. */
export const HourCurve: FC<HourCurveProps> = ({
  hours,
  getValue,
  scale,
  color,
  hourFraction,
}) => {
  const known = buildCurvePaths(hours.map(getValue), scale, hourFraction);
  const measured = buildCurvePaths(
    hours.map(hour => (hour.isEstimated ? null : getValue(hour))),
    scale,
    hourFraction,
  );
  return (
    <>
      <Path d={known.area} fill={color} opacity={0.2} />
      <G
        fill="none"
        stroke={color}
        strokeWidth={2.5}
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        <Path d={known.line} strokeDasharray="0.5 5" />
        <Path d={measured.line} />
      </G>
    </>
  );
};
