import type { FC, PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useAppTheme } from '@/hooks/useAppTheme';

export interface RayRingProps extends PropsWithChildren {
  size: number;
  /** Share of the rays that are lit, clockwise from the top. */
  litShare: number;
  color: string;
}

const RAY_COUNT = 50;

const drawRays = (
  startIndex: number,
  endIndex: number,
  outerRadius: number,
): string =>
  Array.from({ length: endIndex - startIndex }, (_, offset) => {
    const angleRad = (2 * Math.PI * (startIndex + offset + 0.5)) / RAY_COUNT;
    const formatPoint = (radius: number): string =>
      `${(radius * Math.sin(angleRad)).toFixed(2)} ${(-radius * Math.cos(angleRad)).toFixed(2)}`;
    return `M${formatPoint(81)}L${formatPoint(outerRadius)}`;
  }).join('');

/** The app's emblem: a sun whose fifty rays each stand for two percent. */
export const RayRing: FC<RayRingProps> = ({
  size,
  litShare,
  color,
  children,
}) => {
  const { colors } = useAppTheme();
  const litCount = Math.round(Math.min(1, litShare) * RAY_COUNT);
  return (
    <View style={styles.ring}>
      <Svg width={size} height={size} viewBox="-100 -100 200 200" aria-hidden>
        <Path
          d={drawRays(litCount, RAY_COUNT, 88)}
          stroke={colors.outlineVariant}
          strokeWidth={5}
          strokeLinecap="round"
        />
        <Path
          d={drawRays(0, litCount, 96)}
          stroke={color}
          strokeWidth={5.5}
          strokeLinecap="round"
        />
      </Svg>
      <View style={[StyleSheet.absoluteFill, styles.center]}>{children}</View>
    </View>
  );
};

const styles = StyleSheet.create({
  ring: { alignSelf: 'center' },
  center: { alignItems: 'center', justifyContent: 'center' },
});
