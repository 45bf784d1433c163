import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import type { YieldColumn } from '@sonnensoll/core/yieldFiles';

import { Icon } from '@/components/icons/Icon';
import { AppText } from '@/components/styled/AppText';
import { Column, Fill, Row } from '@/components/styled/primitives';
import { useAppTheme } from '@/hooks/useAppTheme';
import { CARD_RADIUS, SPACING } from '@/theme/dimensions';

import { describeColumn } from './importTexts';

export interface ColumnChecklistProps {
  columns: YieldColumn[];
  selectedIds: number[];
  onChange: (selectedIds: number[]) => void;
}

export const ColumnChecklist: FC<ColumnChecklistProps> = ({
  columns,
  selectedIds,
  onChange,
}) => {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  return (
    <Column $gap={0.5} role="group" aria-label={t('imports.mapping.columnIds')}>
      {columns.map(column => {
        const isChecked = selectedIds.includes(column.id);
        const otherIds = selectedIds.filter(id => id !== column.id);
        return (
          <TouchableRipple
            key={column.id}
            borderless
            role="checkbox"
            aria-checked={isChecked}
            onPress={() =>
              onChange(isChecked ? otherIds : [...otherIds, column.id])
            }
            style={[styles.option, { backgroundColor: colors.card }]}
          >
            <Row $gap={1.5}>
              <View
                style={[
                  styles.checkbox,
                  { borderColor: isChecked ? colors.primary : colors.outline },
                  isChecked && { backgroundColor: colors.primary },
                ]}
              >
                {isChecked && (
                  <Icon name="check" size={16} color={colors.onPrimary} />
                )}
              </View>
              <Fill>
                <AppText variant="titleMedium">
                  {describeColumn(column)}
                </AppText>
                <AppText color="onSurfaceVariant">
                  {column.sampleValues.join(' · ')}
                </AppText>
              </Fill>
            </Row>
          </TouchableRipple>
        );
      })}
    </Column>
  );
};

const styles = StyleSheet.create({
  option: {
    borderRadius: CARD_RADIUS,
    paddingHorizontal: 2 * SPACING,
    paddingVertical: 1.5 * SPACING,
  },
  checkbox: { width: 20, height: 20, borderRadius: 4, borderWidth: 2 },
});
