import type { FC } from 'react';
import { useTranslation } from 'react-i18next';

import { MonitoringSection } from '@/components/alerts/MonitoringSection';
import { ImportExportRows } from '@/components/imports/ImportExportRows';
import { InverterRow } from '@/components/inverter/InverterRow';
import { Columns } from '@/components/layout/Columns';
import { Screen } from '@/components/layout/Screen';
import { TariffRow } from '@/components/settings/TariffRow';
import { ListRow } from '@/components/styled/ListRow';
import { ListSection } from '@/components/styled/ListSection';
import { DeleteSystemButton } from '@/components/systems/DeleteSystemButton';
import { PurchasePriceRow } from '@/components/systems/PurchasePriceRow';
import { SelfUseShareRow } from '@/components/systems/SelfUseShareRow';
import { SystemSetupSection } from '@/components/systems/SystemSetupSection';
import { useFormatter } from '@/hooks/useFormatter';
import { useMeterReadings } from '@/hooks/useMeterReadings';
import { useSystem } from '@/hooks/useSystem';
import type { ScreenProps } from '@/types/navigation';

export const SystemDetailsScreen: FC<ScreenProps<'SystemDetails'>> = ({
  navigation,
  route: {
    params: { systemId },
  },
}) => {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const system = useSystem(systemId);
  const lastReading = useMeterReadings(systemId).at(-1);
  if (!system) {
    return null;
  }
  return (
    <Screen title={system.name}>
      <Columns
        start={
          <>
            <ListSection title={t('systems.details.yields')}>
              <InverterRow system={system} />
              <ListRow
                icon="meter"
                title={t('meter.listTitle')}
                description={
                  lastReading
                    ? t('meter.lastReadOn', {
                        date: formatDate(lastReading.date),
                      })
                    : t('meter.noReadings')
                }
                onPress={() =>
                  navigation.navigate('MeterReadings', { systemId })
                }
              />
              <ImportExportRows system={system} />
            </ListSection>
            <ListRow
              icon="home"
              title={t('house.title')}
              description={t('house.summary')}
              onPress={() => navigation.navigate('HouseAndSun', { systemId })}
            />
            <SystemSetupSection system={system} />
          </>
        }
        end={
          <>
            <MonitoringSection system={system} />
            <ListSection title={t('settings.valuation')}>
              <TariffRow kind="electricity" system={system} />
              <TariffRow kind="feedIn" system={system} />
              <SelfUseShareRow system={system} />
              <PurchasePriceRow system={system} />
            </ListSection>
            <DeleteSystemButton system={system} />
          </>
        }
      />
    </Screen>
  );
};
