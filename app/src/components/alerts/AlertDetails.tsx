import type { FC } from 'react';
import { useTranslation } from 'react-i18next';

import type { Alert } from '@sonnensoll/core/alerts';
import { ALERT_FEATURES, listStringCauses } from '@sonnensoll/core/alerts';
import { isFeatureUnlocked } from '@sonnensoll/core/subscription';
import type { PvSystem } from '@sonnensoll/core/system';

import { FieldMessage } from '@/components/forms/FieldMessage';
import { InverterRow } from '@/components/inverter/InverterRow';
import { Columns } from '@/components/layout/Columns';
import { PaywallCard } from '@/components/paywall/PaywallCard';
import { StringsRow } from '@/components/strings/StringsRow';
import { ListSection } from '@/components/styled/ListSection';
import { useSeriesReader } from '@/hooks/useSeriesReader';
import { useStoreSelector } from '@/hooks/useStoreSelector';
import { listUnlockedAlerts } from '@/selectors/alerts';
import { listMonitoredStrings } from '@/selectors/monitoredStrings';
import { selectTier } from '@/selectors/state';

import { AlertExcuses } from './AlertExcuses';
import { AlertRow } from './AlertRow';
import { AlertSummary } from './AlertSummary';
import { CountedDaysCard } from './CountedDaysCard';
import { NextStepsCard } from './NextStepsCard';

export interface AlertDetailsProps {
  alert: Alert;
  system: PvSystem;
}

export const AlertDetails: FC<AlertDetailsProps> = ({ alert, system }) => {
  const { t } = useTranslation();
  const readSeries = useSeriesReader();
  const tier = useStoreSelector(selectTier);
  const feature = ALERT_FEATURES[alert.type];
  if (!isFeatureUnlocked(feature, tier)) {
    return <PaywallCard feature={feature} />;
  }
  const causes = listStringCauses(
    alert,
    listUnlockedAlerts(readSeries, system.id, tier),
    listMonitoredStrings(system),
  );

  return (
    <Columns
      start={
        <>
          <AlertSummary alert={alert} system={system} />
          {causes.length > 0 && (
            <ListSection title={t('alerts.details.cause')}>
              {causes.map(cause => (
                <AlertRow key={cause.id} alert={cause} system={system} />
              ))}
              <FieldMessage hint={t('alerts.details.causeNote')} />
            </ListSection>
          )}
          {alert.status !== 'withdrawn' && <CountedDaysCard alert={alert} />}
          {alert.stringId !== undefined && <StringsRow system={system} />}
          {alert.type === 'noContact' && <InverterRow system={system} />}
        </>
      }
      end={
        <>
          {alert.status === 'open' && <NextStepsCard type={alert.type} />}
          <AlertExcuses alert={alert} system={system} />
        </>
      }
    />
  );
};
