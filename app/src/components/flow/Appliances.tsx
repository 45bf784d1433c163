import { memo } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';

import { ICON_PATHS } from '@/components/icons/iconPaths';
import type { FlowPalette } from '@/theme/flowPalettes';

export interface AppliancesProps {
  palette: FlowPalette;
}

/** The inverter, the living room and the grid node, which cover the cables' ends. */
export const Appliances = memo<AppliancesProps>(({ palette }) => (
  <G strokeLinecap="round" strokeLinejoin="round">
    <Rect
      x={194}
      y={152}
      width={58}
      height={62}
      rx={7}
      fill={palette.room}
      stroke={palette.deviceOutline}
      strokeWidth={2}
    />
    <Path d="M216 172h14l17 41h-48z" fill={palette.lampLight} />
    <G fill={palette.furniture}>
      <Path d="M222.2 153h1.6v10a9 9 0 0 1 8.2 9h-18a9 9 0 0 1 8.2-9z" />
      <Rect x={208} y={191} width={30} height={13} rx={4} opacity={0.7} />
      <Path d="M203 200a3 3 0 0 1 6 0v3h28v-3a3 3 0 0 1 6 0v10h-3v3h-2v-3h-30v3h-2v-3h-3z" />
    </G>
    <G fill={palette.device} stroke={palette.deviceOutline} strokeWidth={2}>
      <Rect x={100} y={177} width={36} height={42} rx={8} />
      <Path d="M110 187h16" />
      <Circle cx={324} cy={146} r={12} stroke={palette.grid} />
    </G>
    <Path
      d="M108 203c3.3-10 6.7-10 10 0s6.7 10 10 0"
      fill="none"
      stroke={palette.solar}
      strokeWidth={2.5}
    />
    <Path
      d={ICON_PATHS.bolt}
      fill={palette.grid}
      transform="translate(315.6 137.6) scale(0.7)"
    />
  </G>
));
