import type { FC, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/icons/Icon';
import type { IconName } from '@/components/icons/iconPaths';
import { useAppTheme } from '@/hooks/useAppTheme';
import { SPACING } from '@/theme/dimensions';
import type { ColorName } from '@/theme/palettes';

import { AppText } from './AppText';
import { Fill, Row } from './primitives';
import { RowSurface } from './RowSurface';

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
  return (
    <RowSurface color="card" onPress={onPress}>
      <Row $gap={1.5} style={styles.content}>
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
    </RowSurface>
  );
};

const styles = StyleSheet.create({
  content: {
    minHeight: 7 * SPACING,
    paddingHorizontal: 2 * SPACING,
    paddingVertical: 1.5 * SPACING,
  },
});
