import type { FC } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/icons/Icon';
import { useAppTheme } from '@/hooks/useAppTheme';

import type { CheckableRowProps } from './CheckableRow';
import { CheckableRow } from './CheckableRow';

export interface OptionRowProps extends Pick<
  CheckableRowProps,
  'label' | 'description' | 'isChecked' | 'onPress'
> {
  role: 'radio' | 'checkbox';
}

export const OptionRow: FC<OptionRowProps> = rowProps => {
  const { colors } = useAppTheme();
  const { role, isChecked } = rowProps;
  return (
    <CheckableRow
      {...rowProps}
      isHighlighted={isChecked}
      leading={
        <View
          style={[
            styles[role],
            isChecked && role === 'radio' && styles.checkedRadio,
            { borderColor: isChecked ? colors.primary : colors.outline },
          ]}
        >
          {isChecked && role === 'checkbox' && (
            <Icon name="check" size={16} color={colors.primary} />
          )}
        </View>
      }
    />
  );
};

const styles = StyleSheet.create({
  checkbox: { width: 20, height: 20, borderRadius: 4, borderWidth: 2 },
  radio: { width: 20, height: 20, borderRadius: 10, borderWidth: 2 },
  checkedRadio: { borderWidth: 6 },
});
