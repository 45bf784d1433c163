import type { FC } from 'react';
import { useTranslation } from 'react-i18next';

import type { RegisterUnit } from '@sonnensoll/core/register';

import { ListRow } from '@/components/styled/ListRow';
import { useFormatter } from '@/hooks/useFormatter';

export interface RegisterUnitRowProps {
  unit: RegisterUnit;
  onPress: () => void;
}

const joinFacts = (...facts: unknown[]): string =>
  facts.filter(Boolean).join(' · ');

export const RegisterUnitRow: FC<RegisterUnitRowProps> = ({
  unit,
  onPress,
}) => {
  const { t } = useTranslation();
  const { formatDate, formatKwp } = useFormatter();
  const details = joinFacts(
    unit.isPlugIn && t('wizard.register.plugIn'),
    unit.moduleCount &&
      t('wizard.register.moduleCount', { count: unit.moduleCount }),
    unit.orientation && t(`wizard.register.orientations.${unit.orientation}`),
    t('wizard.register.postcode', { postcode: unit.postcode }),
  );
  return (
    <ListRow
      title={joinFacts(
        formatKwp(unit.kwp),
        unit.startDate && formatDate(unit.startDate),
      )}
      description={`${details}\n${unit.id}`}
      onPress={onPress}
    />
  );
};
