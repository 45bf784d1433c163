import type { FC } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import type { TextInputProps } from 'react-native-paper';
import { TextInput } from 'react-native-paper';

import { AppText } from '@/components/styled/AppText';
import { useHasLargeText } from '@/hooks/useHasLargeText';

import { FieldMessage } from './FieldMessage';

export interface TextFieldProps extends Omit<
  TextInputProps,
  'value' | 'label' | 'ref'
> {
  /** The field's path in the surrounding `FormProvider`. */
  name: string;
  label: string;
  hint?: string;
}

const DEFAULT_MAX_LENGTH = 200;

export const TextField: FC<TextFieldProps> = ({
  name,
  label,
  hint,
  onChangeText,
  ...inputProps
}) => {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController<Record<string, string>>({ name });
  // The floating label has a single line, which large text overflows.
  const hasLabelAbove = useHasLargeText();
  return (
    <View>
      {hasLabelAbove && (
        <AppText aria-hidden variant="labelLarge" color="onSurfaceVariant">
          {label}
        </AppText>
      )}
      <TextInput
        ref={ref}
        mode="outlined"
        label={hasLabelAbove ? undefined : label}
        aria-label={label}
        maxLength={DEFAULT_MAX_LENGTH}
        error={error !== undefined}
        value={value}
        onBlur={onBlur}
        onChangeText={text => {
          onChange(text);
          onChangeText?.(text);
        }}
        {...inputProps}
      />
      <FieldMessage error={error?.message} hint={hint} />
    </View>
  );
};
