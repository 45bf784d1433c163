import type { FC } from 'react';
import { Rect } from 'react-native-svg';

import type { FlowPalette } from '@/theme/flowPalettes';

const LEVEL_BOTTOM_Y = 256;
const FULL_LEVEL_HEIGHT = 56;

export interface BatteryGaugeProps {
  socPct: number | null;
  palette: FlowPalette;
}

/** An unknown state of charge fills the battery in a neutral colour. */
export const BatteryGauge: FC<BatteryGaugeProps> = ({ socPct, palette }) => {
  const levelHeight = (FULL_LEVEL_HEIGHT * (socPct ?? 100)) / 100;
  return (
    <>
      <Rect
        x={26}
        y={189}
        width={14}
        height={8}
        rx={2.5}
        fill={palette.deviceOutline}
      />
      <Rect
        x={14}
        y={195}
        width={38}
        height={66}
        rx={8}
        fill={palette.device}
        stroke={palette.deviceOutline}
        strokeWidth={2}
      />
      <Rect
        x={19}
        y={LEVEL_BOTTOM_Y - levelHeight}
        width={28}
        height={levelHeight}
        rx={4}
        fill={socPct === null ? palette.wallShade : palette.battery}
      />
    </>
  );
};
