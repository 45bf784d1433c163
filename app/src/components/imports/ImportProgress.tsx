import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAppTheme } from '@/hooks/useAppTheme';

export interface ImportProgressProps {
  fraction: number;
}

/** Not animated: an animation would lag while the reader occupies the thread. */
export const ImportProgress: FC<ImportProgressProps> = ({ fraction }) => {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const percent = Math.round(100 * fraction);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('imports.progress')}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.bar, { backgroundColor: colors.outlineVariant }]}
    >
      <View
        style={[
          styles.bar,
          { width: `${percent}%`, backgroundColor: colors.chartActual },
        ]}
      />
    </View>
  );
};

const styles = StyleSheet.create({ bar: { height: 6, borderRadius: 3 } });
