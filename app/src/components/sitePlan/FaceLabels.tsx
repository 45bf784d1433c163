import type { FC } from 'react';
import { G, Path, Rect, Text } from 'react-native-svg';

import type { Building, DetectedFace } from '@sonnensoll/core/roofs';

import { useAppTheme } from '@/hooks/useAppTheme';
import { useFormatter } from '@/hooks/useFormatter';
import { FONT_FAMILIES } from '@/theme/fonts';

import type { PlanViewport } from './planLayout';
import { LABEL_HEIGHT, LABEL_WIDTH, placeLabels } from './planLayout';

export interface FaceLabelsProps {
  building: Building;
  selectedFaceIds: string[];
  viewport: PlanViewport;
}

const ARROW_PATH = 'M0 4v-8M-3-1l3-3 3 3';
const ANGLE_PATH = 'M-11 3h-9l7-7';

/** Shows each face's azimuth, tilt and area. Selected faces have priority. */
export const FaceLabels: FC<FaceLabelsProps> = ({
  building,
  selectedFaceIds,
  viewport,
}) => {
  const { colors } = useAppTheme();
  const { formatNumber, formatQuantity } = useFormatter();
  const isSelected = ({ id }: DetectedFace): boolean =>
    selectedFaceIds.includes(id);
  const labels = placeLabels(viewport, building, [
    ...building.faces.filter(isSelected),
    ...building.faces.filter(face => !isSelected(face)),
  ]);
  const textProps = {
    fontSize: 11.5,
    fontFamily: FONT_FAMILIES.semiBold,
    fill: colors.onSurface,
  };

  return labels.map(({ face, x, y }) => (
    <G key={face.id} transform={`translate(${x} ${y})`}>
      <Rect
        x={-LABEL_WIDTH / 2}
        y={-LABEL_HEIGHT / 2}
        width={LABEL_WIDTH}
        height={LABEL_HEIGHT}
        rx={9}
        fill={isSelected(face) ? colors.primaryContainer : colors.background}
        opacity={0.95}
      />
      <G
        fill="none"
        stroke={colors.primary}
        strokeWidth={1.5}
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        <Path
          d={ARROW_PATH}
          transform={`translate(-15 -13) rotate(${face.azimuthDeg})`}
        />
        <Path d={ANGLE_PATH} />
      </G>
      <Text
        x={-7}
        y={-9}
        {...textProps}
      >{`${formatNumber(face.azimuthDeg)}°`}</Text>
      <Text
        x={-7}
        y={4}
        {...textProps}
      >{`${formatNumber(face.tiltDeg)}°`}</Text>
      <Text y={17} textAnchor="middle" {...textProps}>
        {formatQuantity(face.areaM2, 'm²')}
      </Text>
    </G>
  ));
};
