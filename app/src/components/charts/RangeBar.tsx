import type { FC } from 'react';
import Svg, { Rect } from 'react-native-svg';

import { AppText } from '@/components/styled/AppText';
import { Column, Fill, Row } from '@/components/styled/primitives';
import { useAppTheme } from '@/hooks/useAppTheme';
import type { ColorName } from '@/theme/palettes';

export interface RangeBarProps {
  label: string;
  value: string;
  color: ColorName;
  /** Both from 0 to 1. */
  startShare: number;
  endShare: number;
  isEmphasized?: boolean;
}

const BAR_HEIGHT = 14;
const MIN_VISIBLE_SHARE = 0.006;

/** A labelled horizontal bar that may start anywhere on its axis. */
export const RangeBar: FC<RangeBarProps> = ({
  label,
  value,
  color,
  startShare,
  endShare,
  isEmphasized,
}) => {
  const { colors } = useAppTheme();
  const variant = isEmphasized ? 'titleSmall' : 'bodyMedium';
  const widthShare = Math.max(MIN_VISIBLE_SHARE, endShare - startShare);
  return (
    <Column $gap={0.5} accessible role="img" aria-label={`${label}: ${value}`}>
      <Row>
        <Fill>
          <AppText variant={variant}>{label}</AppText>
        </Fill>
        <AppText variant={variant}>{value}</AppText>
      </Row>
      <Svg width="100%" height={BAR_HEIGHT}>
        <Rect
          y={BAR_HEIGHT / 2 - 0.5}
          width="100%"
          height={1}
          fill={colors.outlineVariant}
        />
        <Rect
          x={`${100 * Math.min(startShare, 1 - widthShare)}%`}
          width={`${100 * widthShare}%`}
          height={BAR_HEIGHT}
          rx={4}
          fill={colors[color]}
        />
      </Svg>
    </Column>
  );
};
