import type { FC } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';

import { RayRing } from '@/components/charts/RayRing';
import { useAppTheme } from '@/hooks/useAppTheme';

export interface WelcomeArtworkProps {
  size: number;
}

/** A house with modules on its roof, inside the ring of rays. */
export const WelcomeArtwork: FC<WelcomeArtworkProps> = ({ size }) => {
  const { colors } = useAppTheme();
  return (
    <RayRing size={size} litShare={0.92} color={colors.sun}>
      <Svg width={size} height={size} viewBox="0 0 200 200" aria-hidden>
        <Circle cx={100} cy={100} r={70} fill={colors.primaryContainer} />
        <Path d="M58 102h62v36H58z" fill={colors.background} />
        <Path d="M116 102l15-32 15 32v36h-30z" fill={colors.chartActual} />
        <Path d="M68 64h63l-16 40H51z" fill={colors.tertiary} />
        <Path
          d="M84 64l-17 40M100 64l-17 40M115.5 64 99 104M59.5 84H123"
          stroke={colors.tertiaryContainer}
          strokeWidth={1.5}
        />
        <Path d="M68 112h14v13H68zM92 112h13v26H92z" fill={colors.sun} />
        <Path
          d="M131 65l18 39M52 139h98"
          stroke={colors.onPrimaryContainer}
          strokeWidth={3}
          strokeLinecap="round"
        />
      </Svg>
    </RayRing>
  );
};
