import type { ReactElement } from 'react';

import { Column } from '@/components/styled/primitives';

import { OptionRow } from './OptionRow';

export interface RadioListProps<Value extends string> {
  /** For screen readers. */
  label: string;
  options: { value: Value; label: string; description?: string }[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}

export const RadioList = <Value extends string>({
  label,
  options,
  value,
  onChange,
}: RadioListProps<Value>): ReactElement => (
  <Column $gap={0.5} role="radiogroup" aria-label={label}>
    {options.map(option => (
      <OptionRow
        key={option.value}
        role="radio"
        label={option.label}
        description={option.description}
        isChecked={option.value === value}
        onPress={() => onChange(option.value)}
      />
    ))}
  </Column>
);
