import { memo, useCallback, useEffect, useMemo } from 'react';
import type { FrameInfo } from 'react-native-reanimated';
import Animated, {
  useAnimatedProps,
  useFrameCallback,
  useSharedValue,
} from 'react-native-reanimated';
import { G, Path } from 'react-native-svg';

import { computeCurrentVelocity } from './computeCurrentVelocity';

const AnimatedPath = Animated.createAnimatedComponent(Path);
const DOT_SPACING = 12;
const DOT_LENGTH = 1;
const DASH_PATTERN = [DOT_LENGTH, DOT_SPACING - DOT_LENGTH];

export interface CableCurrentProps {
  path: string;
  /** A negative power moves from the end of `path` to its start. */
  powerW: number;
  color: string;
}

/** Dots that move along a cable. Frames run on the UI thread, without React. */
export const CableCurrent = memo<CableCurrentProps>(
  ({ path, powerW, color }) => {
    const distance = useSharedValue(0);
    const pointsPerMs = useSharedValue(0);

    // Adding up the distance lets the velocity change without a jump.
    const frameCallback = useFrameCallback(
      useCallback(
        ({ timeSincePreviousFrame }: FrameInfo) => {
          'worklet';
          const step = pointsPerMs.get() * (timeSincePreviousFrame ?? 0);
          distance.set((distance.get() + step) % DOT_SPACING);
        },
        [distance, pointsPerMs],
      ),
    );
    const animatedProps = useAnimatedProps(() => ({
      strokeDashoffset: DOT_SPACING - distance.get(),
    }));

    useEffect(() => {
      pointsPerMs.set(computeCurrentVelocity(powerW));
      frameCallback.setActive(powerW !== 0);
    }, [frameCallback, pointsPerMs, powerW]);

    // An animated component is costly to mount and to update, so an idle one is only hidden.
    const dots = useMemo(
      () => (
        <AnimatedPath
          d={path}
          fill="none"
          stroke={color}
          strokeWidth={3.2}
          strokeLinecap="round"
          strokeDasharray={DASH_PATTERN}
          animatedProps={animatedProps}
        />
      ),
      [animatedProps, color, path],
    );
    return <G opacity={powerW === 0 ? 0 : 1}>{dots}</G>;
  },
);
