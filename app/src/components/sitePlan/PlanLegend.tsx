import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { Circle, G, Path, Rect, Text } from 'react-native-svg';

import { useAppTheme } from '@/hooks/useAppTheme';
import { useFormatter } from '@/hooks/useFormatter';
import { FONT_FAMILIES } from '@/theme/fonts';

import type { PlanViewport } from './planLayout';

export interface PlanLegendProps {
  viewport: PlanViewport;
}

const SCALE_LENGTHS_M = [50, 20, 10, 5];
const MIN_SCALE_LENGTH_M = 2;
const MAX_SCALE_WIDTH = 80;

/** The north arrow and the scale bar. */
export const PlanLegend: FC<PlanLegendProps> = ({
  viewport: { width, height, pointsPerM },
}) => {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { formatQuantity } = useFormatter();
  const scaleLengthM =
    SCALE_LENGTHS_M.find(lengthM => lengthM * pointsPerM <= MAX_SCALE_WIDTH) ??
    MIN_SCALE_LENGTH_M;
  const scaleWidth = scaleLengthM * pointsPerM;
  const textProps = {
    fontSize: 11,
    fontFamily: FONT_FAMILIES.semiBold,
    fill: colors.onSurface,
  };
  return (
    <>
      <G transform={`translate(${width - 26} 26)`}>
        <Circle r={17} fill={colors.background} opacity={0.9} />
        <Path d="M0-13l5 11-5-2.5-5 2.5z" fill={colors.primary} />
        <Text y={11} textAnchor="middle" {...textProps}>
          {t('common.compass.N').charAt(0)}
        </Text>
      </G>
      <G transform={`translate(9 ${height - 29})`}>
        <Rect
          width={scaleWidth + 48}
          height={20}
          rx={10}
          fill={colors.background}
          opacity={0.9}
        />
        <Path
          d={`M9 7v5h${scaleWidth}v-5`}
          fill="none"
          stroke={colors.onSurface}
          strokeWidth={1.5}
        />
        <Text x={scaleWidth + 15} y={14} {...textProps}>
          {formatQuantity(scaleLengthM, 'm')}
        </Text>
      </G>
    </>
  );
};
