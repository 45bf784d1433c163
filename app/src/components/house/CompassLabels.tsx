import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Svg, { Circle, G, Path, Text } from 'react-native-svg';

import type { Camera } from 'three';

import { useAppTheme } from '@/hooks/useAppTheme';
import type { Size } from '@/hooks/useLayoutSize';
import { FONT_FAMILIES } from '@/theme/fonts';
import { getCompassPoint } from '@/utils/compass';

import { toUnitVector } from './scene/orbit';

export interface CompassLabelsProps {
  camera: Camera;
  cameraAzimuthDeg: number;
  size: Size;
}

const CARDINAL_AZIMUTHS_DEG = [0, 90, 180, 270];

/** A label further round than this would be drawn on top of the house. */
const MIN_VISIBLE_COSINE = -0.8;

/** A compass needle, and the cardinal points on the rim of the ground. */
export const CompassLabels: FC<CompassLabelsProps> = ({
  camera,
  cameraAzimuthDeg,
  size: { width, height },
}) => {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const visibleAzimuthsDeg = CARDINAL_AZIMUTHS_DEG.filter(
    azimuthDeg =>
      toUnitVector(azimuthDeg).dot(toUnitVector(cameraAzimuthDeg)) >
      MIN_VISIBLE_COSINE,
  );
  return (
    <Svg width={width} height={height} style={styles.overlay}>
      {visibleAzimuthsDeg.map(azimuthDeg => {
        const { x, y } = toUnitVector(azimuthDeg).project(camera);
        return (
          <G
            key={azimuthDeg}
            transform={`translate(${((1 + x) * width) / 2} ${((1 - y) * height) / 2})`}
          >
            <Circle r={11} fill={colors.background} />
            <Text
              y={4}
              textAnchor="middle"
              fontSize={12}
              fontFamily={FONT_FAMILIES.bold}
              fill={azimuthDeg === 0 ? colors.error : colors.onSurface}
            >
              {t(`common.compass.${getCompassPoint(azimuthDeg)}`).charAt(0)}
            </Text>
          </G>
        );
      })}
      <G
        transform={`translate(${width - 32} 32) rotate(${180 - cameraAzimuthDeg})`}
      >
        <Circle r={22} fill={colors.background} opacity={0.85} />
        <Text
          y={-10}
          textAnchor="middle"
          fontSize={11}
          fontFamily={FONT_FAMILIES.bold}
          fill={colors.error}
        >
          {t('common.compass.N').charAt(0)}
        </Text>
        <Path d="M0-8l4.5 13h-9z" fill={colors.error} />
        <Path d="M0 18l4.5-13h-9z" fill={colors.outline} />
      </G>
    </Svg>
  );
};

const styles = StyleSheet.create({
  overlay: { position: 'absolute', pointerEvents: 'none' },
});
