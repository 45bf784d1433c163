import type { FC } from 'react';
import { useTranslation } from 'react-i18next';

import type { PvSystem } from '@sonnensoll/core/system';

import { ListRow } from '@/components/styled/ListRow';
import { useInverterState } from '@/hooks/useInverterState';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { isInverterSystem } from '@/selectors/inverterState';
import { isInverterProblem } from '@/types/inverterState';

export interface InverterRowProps {
  system: PvSystem;
}

export const InverterRow: FC<InverterRowProps> = ({ system }) => {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { status } = useInverterState(system.id);
  return (
    isInverterSystem(system) && (
      <ListRow
        icon="wifi"
        title={t('inverter.title')}
        description={
          isInverterProblem(status)
            ? t(`inverter.problems.${status}.title`)
            : t(`inverter.statuses.${status}.title`)
        }
        onPress={() => navigation.navigate('Inverter', { systemId: system.id })}
      />
    )
  );
};
