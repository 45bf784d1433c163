import type { FC } from 'react';
import { useTranslation } from 'react-i18next';

import type { PvSystem } from '@sonnensoll/core/system';

import { StringsRow } from '@/components/strings/StringsRow';
import { ListRow } from '@/components/styled/ListRow';
import { ListSection } from '@/components/styled/ListSection';
import { useStackNavigation } from '@/hooks/useStackNavigation';

export interface MonitoringSectionProps {
  system: PvSystem;
}

/** The alerts' rows in a system's details. */
export const MonitoringSection: FC<MonitoringSectionProps> = ({ system }) => {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { id: systemId } = system;
  return (
    <ListSection title={t('alerts.monitoring')}>
      <ListRow
        icon="bell"
        title={t('alerts.list.title')}
        description={t('alerts.list.summary')}
        onPress={() => navigation.navigate('Alerts', { systemId })}
      />
      <StringsRow system={system} />
      <ListRow
        icon="snow"
        title={t('alerts.excuse.title')}
        description={t('alerts.excuse.summary')}
        onPress={() => navigation.navigate('ExcusedDays', { systemId })}
      />
    </ListSection>
  );
};
