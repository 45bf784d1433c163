import { memo } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';

import type { FlowPalette } from '@/theme/flowPalettes';

// The hills extend beyond the scene, because its view box can shift.
const FAR_HILL_PATH =
  'M-400 190Q-250 150-120 196Q-10 150 110 196T330 190T760 200V263H-400z';
const NEAR_HILL_PATH =
  'M-400 236Q-200 200-40 232T200 224T480 228T760 230V263H-400z';
const MODULES_PATH = 'M108 75H242L263 120H87z';
const MODULE_GRID_PATH = `${MODULES_PATH}M98 96.5H252M130.3 75l-14 45M152.7 75l-7 45M175 75v45M197.3 75l7 45M219.7 75l14 45`;
const PYLON_PATH =
  'M304 262l16-156 4-14 4 14 16 156M306 112h36l-14-8h-8zM301 128h46l-17-9h-12zM306 112v5M342 112v5M301 128v5M347 128v5M314 166l22 22-28 28 34 30M334 166l-22 22 28 28-34 30';

export interface SceneryProps {
  palette: FlowPalette;
  hasBattery: boolean;
  isProducing: boolean;
}

/** The landscape, the house and the pylon: everything behind the cables. */
export const Scenery = memo<SceneryProps>(
  ({ palette, hasBattery, isProducing }) => (
    <G strokeLinecap="round" strokeLinejoin="round">
      <Path d={FAR_HILL_PATH} fill={palette.farHill} />
      <Path d={NEAR_HILL_PATH} fill={palette.nearHill} />
      {!hasBattery && (
        <G fill={palette.tree}>
          <Circle cx={74} cy={240} r={24} />
          <Circle cx={50} cy={254} r={14} />
          <Circle cx={368} cy={256} r={13} />
        </G>
      )}
      <Path
        d={PYLON_PATH}
        fill="none"
        stroke={palette.pylon}
        strokeWidth={1.8}
      />
      <Rect x={78} y={126} width={194} height={137} fill={palette.wall} />
      <Path d="M78 126h194v12H78zM78 256h194v7H78z" fill={palette.wallShade} />
      <Path d="M226 56h18v4h-2v11h-14V60h-2z" fill={palette.roofEdge} />
      <Path
        d="M99 69H251L280 126H70z"
        fill={palette.roof}
        stroke={palette.roof}
        strokeWidth={5}
      />
      <Path d="M68 129H282" stroke={palette.roofEdge} strokeWidth={5} />
      <Path d={MODULES_PATH} fill={palette.module} />
      {isProducing && (
        <Path
          d="M150 75h42l-40 45h-48zM202 75h12l-37 45h-14z"
          fill={palette.moduleActive}
        />
      )}
      <Path
        d={MODULE_GRID_PATH}
        fill="none"
        stroke={palette.moduleFrame}
        strokeWidth={1.2}
      />
    </G>
  ),
);
