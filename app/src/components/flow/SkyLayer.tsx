import type { FC } from 'react';
import { Circle, G, Path } from 'react-native-svg';

import type { Sky } from '@sonnensoll/core/flow';

import { ICON_PATHS } from '@/components/icons/iconPaths';
import type { FlowPalette } from '@/theme/flowPalettes';

import { SCENE_WIDTH } from './sceneLayout';

const RAY_COUNT = 20;
const RAYS_PATH = Array.from({ length: RAY_COUNT }, (_, rayIndex) => {
  const angleRad = (2 * Math.PI * rayIndex) / RAY_COUNT;
  const [x, y] = [Math.cos(angleRad), Math.sin(angleRad)];
  return `M${19 * x} ${19 * y}L${25 * x} ${25 * y}`;
}).join('');
const CLOUD_PATH =
  'M-22 14a11 11 0 0 1-1-22 17 17 0 0 1 32-4 13 13 0 0 1 9 3 11.6 11.6 0 0 1 5 23z';
const STARS_PATH =
  'M20 96h.1M98 22h.1M140 44h.1M188 14h.1M226 36h.1M272 16h.1M300 62h.1M338 30h.1M62 124h.1M14 16h.1';
const SUN_ARC = { radiusX: 148, radiusY: 54, horizonY: 82 };

export interface SkyLayerProps {
  sky: Sky;
  palette: FlowPalette;
}

/** The sun at its time of day. Until its light is known, its disc is an outline. */
export const SkyLayer: FC<SkyLayerProps> = ({
  sky: { condition, daylightProgress },
  palette,
}) => {
  if (condition === 'night') {
    return (
      <>
        <Path
          d={STARS_PATH}
          stroke={palette.moon}
          strokeWidth={2.2}
          strokeLinecap="round"
          opacity={0.7}
        />
        <Path
          d={ICON_PATHS.moon}
          fill={palette.moon}
          transform="translate(28 26) scale(2)"
        />
      </>
    );
  }
  const sunX =
    SCENE_WIDTH / 2 - SUN_ARC.radiusX * Math.cos(Math.PI * daylightProgress);
  const sunY =
    SUN_ARC.horizonY - SUN_ARC.radiusY * Math.sin(Math.PI * daylightProgress);
  return (
    <G transform={`translate(${sunX} ${sunY})`}>
      {condition === 'cloudy' ? (
        <Path
          d={CLOUD_PATH}
          fill={palette.cloudShade}
          transform="translate(-14 -4)"
        />
      ) : (
        <G stroke={palette.sun} strokeWidth={2.5} strokeLinecap="round">
          <Path d={RAYS_PATH} />
          <Circle
            r={13}
            fill={condition === 'pending' ? palette.pendingSun : palette.sun}
          />
        </G>
      )}
      {(condition === 'cloudy' || condition === 'partlyCloudy') && (
        <Path
          d={CLOUD_PATH}
          fill={palette.cloud}
          transform="translate(18 12) scale(0.85)"
        />
      )}
    </G>
  );
};
