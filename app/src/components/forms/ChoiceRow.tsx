import type { ReactElement } from 'react';
import { useState } from 'react';

import type { IconName } from '@/components/icons/iconPaths';
import { ChoiceDialog } from '@/components/modals/ChoiceDialog';
import { ListRow } from '@/components/styled/ListRow';

import type { RadioListProps } from './RadioList';

export interface ChoiceRowProps<
  Value extends string,
> extends RadioListProps<Value> {
  icon?: IconName;
}

/** A row that shows the chosen option and opens a dialog with all of them. */
export const ChoiceRow = <Value extends string>({
  icon,
  label,
  options,
  value,
  onChange,
}: ChoiceRowProps<Value>): ReactElement => {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        icon={icon}
        title={label}
        description={options.find(option => option.value === value)?.label}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ChoiceDialog
          label={label}
          options={options}
          value={value}
          onChange={onChange}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </>
  );
};
