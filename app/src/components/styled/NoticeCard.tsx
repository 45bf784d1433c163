import type { FC } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/icons/Icon';
import type { IconName } from '@/components/icons/iconPaths';
import { useAppTheme } from '@/hooks/useAppTheme';
import { SPACING } from '@/theme/dimensions';
import type { Tone } from '@/theme/tones';
import { TONE_COLORS } from '@/theme/tones';

import { AppText } from './AppText';
import { LIVE_REGION_PROPS } from './liveRegion';
import { Fill, Row } from './primitives';
import { RowSurface } from './RowSurface';

export interface NoticeCardProps {
  tone: Tone;
  icon: IconName;
  title?: string;
  message: string;
  onPress?: () => unknown;
  /** Shows what `onPress` does. */
  actionIcon?: IconName;
}

/** A tinted, full-width card for a problem or a hint. */
export const NoticeCard: FC<NoticeCardProps> = ({
  tone,
  icon,
  title,
  message,
  onPress,
  actionIcon = 'chevron-right',
}) => {
  const { colors } = useAppTheme();
  const { container, onContainer } = TONE_COLORS[tone];
  return (
    <RowSurface color={container} onPress={onPress}>
      <Row $gap={1.5} {...LIVE_REGION_PROPS} style={styles.content}>
        <Icon name={icon} color={colors[onContainer]} />
        <Fill>
          {title !== undefined && (
            <AppText variant="titleMedium" color={onContainer}>
              {title}
            </AppText>
          )}
          <AppText color={onContainer}>{message}</AppText>
        </Fill>
        {onPress && (
          <Icon name={actionIcon} size={20} color={colors[onContainer]} />
        )}
      </Row>
    </RowSurface>
  );
};

const styles = StyleSheet.create({
  content: { padding: 2 * SPACING },
});
