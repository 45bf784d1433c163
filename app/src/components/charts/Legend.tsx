import type { FC } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/icons/Icon';
import type { IconName } from '@/components/icons/iconPaths';
import { AppText } from '@/components/styled/AppText';
import { Row } from '@/components/styled/primitives';
import { useAppTheme } from '@/hooks/useAppTheme';
import { SPACING } from '@/theme/dimensions';
import type { ColorName } from '@/theme/palettes';

export interface LegendProps {
  entries: { label: string; color: ColorName; icon?: IconName }[];
}

export const Legend: FC<LegendProps> = ({ entries }) => {
  const { colors } = useAppTheme();
  return (
    <View style={styles.legend}>
      {entries.map(({ label, color, icon }) => (
        <Row key={label} $gap={0.75}>
          {icon ? (
            <Icon name={icon} size={16} color={colors[color]} />
          ) : (
            <View style={[styles.swatch, { backgroundColor: colors[color] }]} />
          )}
          <AppText variant="bodySmall" color="onSurfaceVariant">
            {label}
          </AppText>
        </Row>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: 2 * SPACING,
    rowGap: SPACING / 2,
  },
  swatch: { width: 10, height: 10, borderRadius: 3 },
});
