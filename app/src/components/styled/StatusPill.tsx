import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/icons/Icon';
import type { IconName } from '@/components/icons/iconPaths';
import { useAppTheme } from '@/hooks/useAppTheme';
import { CARD_RADIUS, SPACING } from '@/theme/dimensions';
import type { Tone } from '@/theme/tones';
import { TONE_COLORS } from '@/theme/tones';

import { AppText } from './AppText';
import { Row } from './primitives';

export interface StatusPillProps {
  tone: Tone;
  icon: IconName;
  label: string;
}

export const StatusPill = memo<StatusPillProps>(({ tone, icon, label }) => {
  const { colors } = useAppTheme();
  const { container, onContainer } = TONE_COLORS[tone];
  return (
    <Row
      $gap={0.75}
      style={[styles.pill, { backgroundColor: colors[container] }]}
    >
      <Icon name={icon} size={18} color={colors[onContainer]} />
      <AppText
        variant="labelLarge"
        color={onContainer}
        maxFontSizeMultiplier={1.3}
      >
        {label}
      </AppText>
    </Row>
  );
});

const styles = StyleSheet.create({
  pill: {
    paddingHorizontal: 1.25 * SPACING,
    paddingVertical: SPACING / 2,
    borderRadius: CARD_RADIUS,
  },
});
