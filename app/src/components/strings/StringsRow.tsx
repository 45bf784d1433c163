import type { FC } from 'react';
import { useTranslation } from 'react-i18next';

import type { PvSystem } from '@sonnensoll/core/system';

import { ListRow } from '@/components/styled/ListRow';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { isInverterSystem } from '@/selectors/inverterState';

export interface StringsRowProps {
  system: PvSystem;
  showsName?: boolean;
}

export const StringsRow: FC<StringsRowProps> = ({ system, showsName }) => {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  return (
    isInverterSystem(system) && (
      <ListRow
        icon="solar-panel"
        title={t('strings.title')}
        description={showsName ? system.name : t('strings.summary')}
        onPress={() =>
          navigation.navigate('Strings', { systemId: system.id }, { pop: true })
        }
      />
    )
  );
};
