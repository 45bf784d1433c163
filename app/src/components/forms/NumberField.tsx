import type { FC } from 'react';

import type { TextFieldProps } from './TextField';
import { TextField } from './TextField';

export interface NumberFieldProps extends TextFieldProps {
  unit: string;
}

/** Holds text. Validate it with `createDecimalSchema`. */
export const NumberField: FC<NumberFieldProps> = ({
  label,
  unit,
  ...fieldProps
}) => (
  <TextField
    inputMode="decimal"
    maxLength={24}
    label={`${label} (${unit})`}
    {...fieldProps}
  />
);
