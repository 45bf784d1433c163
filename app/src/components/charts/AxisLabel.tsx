import { memo } from 'react';
import type { TextProps } from 'react-native-svg';
import { Text } from 'react-native-svg';

import { useAppTheme } from '@/hooks/useAppTheme';
import { FONT_FAMILIES } from '@/theme/fonts';

const CHARACTER_WIDTH = 6.5;
const LABEL_GAP = 8;

/** Returns the room that the longest of `labels` needs, with a gap beside it. */
export const estimateLabelWidth = (labels: readonly string[]): number =>
  CHARACTER_WIDTH * Math.max(...labels.map(label => label.length)) + LABEL_GAP;

/** Text inside a chart's Svg, centred by default. */
export const AxisLabel = memo<TextProps>(textProps => {
  const { colors } = useAppTheme();
  return (
    <Text
      fontFamily={FONT_FAMILIES.regular}
      fontSize={11}
      fill={colors.onSurfaceVariant}
      textAnchor="middle"
      {...textProps}
    />
  );
});
