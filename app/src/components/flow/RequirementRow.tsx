import type { FC } from 'react';
import { useTranslation } from 'react-i18next';

import type { PvSystem } from '@sonnensoll/core/system';

import { ListRow } from '@/components/styled/ListRow';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { useStoreSelector } from '@/hooks/useStoreSelector';
import { selectMissingRequirement } from '@/selectors/flowScope';

export interface RequirementRowProps {
  system: PvSystem;
}

/** Says what `system` lacks, and leads to its data source. */
export const RequirementRow: FC<RequirementRowProps> = ({ system }) => {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const requirement = useStoreSelector(state =>
    selectMissingRequirement(state, system),
  );
  return (
    <ListRow
      icon="solar-panel"
      title={system.name}
      description={t(`flow.unavailable.missing.${requirement}`)}
      onPress={() =>
        requirement === 'inverter'
          ? navigation.navigate('SystemWizard', {
              systemId: system.id,
              step: 'source',
            })
          : navigation.navigate('Inverter', { systemId: system.id })
      }
    />
  );
};
