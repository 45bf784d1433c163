import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import Svg, { Circle, G, Path, Rect, Text } from 'react-native-svg';

import { toRadians } from '@sonnensoll/core/location';
import type { FaceOrientation } from '@sonnensoll/core/system';

import { useAppTheme } from '@/hooks/useAppTheme';
import { FONT_FAMILIES } from '@/theme/fonts';

export type FaceSketchProps = FaceOrientation;

const CARDINAL_LABELS = [
  { point: 'N', x: 0, y: -44 },
  { point: 'E', x: 48, y: 4 },
  { point: 'S', x: 0, y: 53 },
  { point: 'W', x: -49, y: 4 },
] as const;

const ARC_RADIUS = 52;

/** A compass that points where the face looks, and the face's tilt from the side. */
export const FaceSketch: FC<FaceSketchProps> = ({ azimuthDeg, tiltDeg }) => {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const tiltRad = toRadians(tiltDeg);
  const arcEnd = `${(ARC_RADIUS * Math.cos(tiltRad)).toFixed(1)} ${(-ARC_RADIUS * Math.sin(tiltRad)).toFixed(1)}`;
  return (
    <Svg width="100%" height={112} viewBox="0 0 320 112" aria-hidden>
      <G transform="translate(80 56)">
        <Circle
          r={38}
          fill={colors.background}
          stroke={colors.outlineVariant}
          strokeWidth={2}
        />
        {CARDINAL_LABELS.map(({ point, x, y }) => (
          <Text
            key={point}
            x={x}
            y={y}
            textAnchor="middle"
            fontSize={12}
            fontFamily={FONT_FAMILIES.semiBold}
            fill={colors.onSurfaceVariant}
          >
            {t(`common.compass.${point}`).charAt(0)}
          </Text>
        ))}
        <G transform={`rotate(${azimuthDeg})`}>
          <Rect
            x={-18}
            y={-8}
            width={36}
            height={20}
            rx={3}
            fill={colors.tertiary}
          />
          <Path d="M-6-8v20M6-8v20M-18 2h36" stroke={colors.background} />
          <Path d="M0-31l10 16h-20z" fill={colors.chartActual} />
        </G>
      </G>
      <G transform="translate(196 98)">
        <Path
          d={`M0 0H${ARC_RADIUS}A${ARC_RADIUS} ${ARC_RADIUS} 0 0 0 ${arcEnd}z`}
          fill={colors.sun}
          opacity={0.4}
        />
        <Path
          d="M-8 0h108"
          stroke={colors.outline}
          strokeWidth={2}
          strokeLinecap="round"
        />
        <Rect
          transform={`rotate(${-tiltDeg})`}
          y={-7}
          width={90}
          height={7}
          rx={2}
          fill={colors.tertiary}
        />
      </G>
    </Svg>
  );
};
