import type { FC, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { Icon } from '@/components/icons/Icon';
import type { IconName } from '@/components/icons/iconPaths';
import { useAppTheme } from '@/hooks/useAppTheme';
import { CARD_RADIUS, SPACING } from '@/theme/dimensions';
import type { ColorName } from '@/theme/palettes';

import { AppText } from './AppText';
import { Fill, Row } from './primitives';

export interface ListRowProps {
  title: string;
  description?: string;
  icon?: IconName;
  iconColor?: ColorName;
  /** Shown before the chevron. Must not be interactive if `onPress` is set. */
  trailing?: ReactNode;
  onPress?: () => unknown;
}

export const ListRow: FC<ListRowProps> = ({
  title,
  description,
  icon,
  iconColor = 'primary',
  trailing,
  onPress,
}) => {
  const { colors } = useAppTheme();
  const surfaceStyle = [styles.surface, { backgroundColor: colors.card }];
  const content = (
    <Row $gap={1.5} style={[styles.content, !onPress && surfaceStyle]}>
      {icon && <Icon name={icon} color={colors[iconColor]} />}
      <Fill>
        <AppText variant="titleMedium">{title}</AppText>
        {description !== undefined && (
          <AppText color="onSurfaceVariant">{description}</AppText>
        )}
      </Fill>
      {trailing}
      {onPress && <Icon name="chevron-right" size={20} />}
    </Row>
  );
  return onPress ? (
    <TouchableRipple
      borderless
      role="button"
      onPress={() => void onPress()}
      style={surfaceStyle}
    >
      {content}
    </TouchableRipple>
  ) : (
    content
  );
};

const styles = StyleSheet.create({
  surface: { borderRadius: CARD_RADIUS },
  content: {
    minHeight: 7 * SPACING,
    paddingHorizontal: 2 * SPACING,
    paddingVertical: 1.5 * SPACING,
  },
});
