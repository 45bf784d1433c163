import type { FC } from 'react';
import { Switch } from 'react-native-paper';

import type { ListRowProps } from '@/components/styled/ListRow';
import { ListRow } from '@/components/styled/ListRow';
import { SPACING } from '@/theme/dimensions';

export interface SwitchRowProps extends Pick<
  ListRowProps,
  'title' | 'description' | 'icon'
> {
  value: boolean;
  onChange: (value: boolean) => unknown;
  isDisabled?: boolean;
}

export const SwitchRow: FC<SwitchRowProps> = ({
  value,
  onChange,
  isDisabled,
  ...rowProps
}) => (
  <ListRow
    {...rowProps}
    trailing={
      <Switch
        aria-label={rowProps.title}
        hitSlop={2 * SPACING}
        value={value}
        disabled={isDisabled}
        onValueChange={isOn => void onChange(isOn)}
      />
    }
  />
);
