import type { FC } from 'react';

import { Icon } from '@/components/icons/Icon';
import type { ListRowProps } from '@/components/styled/ListRow';
import { useAppTheme } from '@/hooks/useAppTheme';

import { CheckableRow } from './CheckableRow';
import { SwitchIndicator } from './SwitchIndicator';

export interface SwitchRowProps extends Pick<
  ListRowProps,
  'title' | 'description' | 'icon'
> {
  value: boolean;
  onChange: (value: boolean) => unknown;
  isDisabled?: boolean;
}

export const SwitchRow: FC<SwitchRowProps> = ({
  title,
  icon,
  value,
  onChange,
  ...rowProps
}) => {
  const { colors } = useAppTheme();
  return (
    <CheckableRow
      {...rowProps}
      role="switch"
      label={title}
      isChecked={value}
      leading={icon && <Icon name={icon} color={colors.primary} />}
      trailing={<SwitchIndicator isOn={value} />}
      onPress={() => void onChange(!value)}
    />
  );
};
