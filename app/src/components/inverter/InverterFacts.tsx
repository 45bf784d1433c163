import type { FC } from 'react';
import { useTranslation } from 'react-i18next';

import { sumAll } from '@/api/inverters/nullableMath';
import { getDescriptor, isInverterMake } from '@/api/inverters/registry';
import { ListRow } from '@/components/styled/ListRow';
import { ListSection } from '@/components/styled/ListSection';
import { useFormatter } from '@/hooks/useFormatter';
import { useInverterState } from '@/hooks/useInverterState';
import { useSeriesReader } from '@/hooks/useSeriesReader';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import type { InverterSystem } from '@/selectors/inverterState';
import { inverterLogDaySeries } from '@/storage/series/inverterLogDays';

export interface InverterFactsProps {
  system: InverterSystem;
}

export const InverterFacts: FC<InverterFactsProps> = ({
  system: { id: systemId, inverter },
}) => {
  const { t } = useTranslation();
  const { formatDate, formatKwh } = useFormatter();
  const navigation = useStackNavigation();
  const readSeries = useSeriesReader();
  const { snapshot, hasLog } = useInverterState(systemId);
  const { make, address, strings } = inverter;
  const logRange = readSeries(inverterLogDaySeries, systemId).getRange();
  const lifetimeKwh = sumAll(
    snapshot?.yieldCounters.map(counter => counter.lifetimeKwh) ?? [],
  );
  const stringLines = strings.map(({ name, moduleCount }) =>
    t('inverter.details.string', { name, count: moduleCount }),
  );
  const openSetup = (): void =>
    navigation.navigate('SystemWizard', { systemId, step: 'source' });

  return (
    <ListSection title={t('inverter.details.device')}>
      <ListRow
        icon="inverter"
        title={isInverterMake(make) ? getDescriptor(make).displayName : make}
        description={address}
        onPress={openSetup}
      />
      <ListRow
        icon="solar-panel"
        title={t('inverter.inputs.title')}
        description={stringLines.join('\n') || t('inverter.details.noStrings')}
        onPress={openSetup}
      />
      {lifetimeKwh !== null && (
        <ListRow
          icon="meter"
          title={t('inverter.details.counter')}
          description={formatKwh(lifetimeKwh)}
        />
      )}
      {hasLog !== null && (
        <ListRow
          icon="calendar"
          title={t('inverter.details.history')}
          description={
            hasLog && logRange
              ? t('inverter.details.historySince', {
                  date: formatDate(logRange.from),
                })
              : t('inverter.details.noHistory')
          }
        />
      )}
      <ListRow
        icon="document"
        title={t('inverter.details.log')}
        description={t('inverter.details.logHint')}
        onPress={() => navigation.navigate('Diagnostics')}
      />
    </ListSection>
  );
};
