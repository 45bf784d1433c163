import type { FC } from 'react';
import { useTranslation } from 'react-i18next';

import { AddPastYieldsButton } from '@/components/imports/AddPastYieldsButton';
import { CenteredState } from '@/components/layout/CenteredState';
import { useFormatter } from '@/hooks/useFormatter';
import { useSeriesReader } from '@/hooks/useSeriesReader';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { useStoreSelector } from '@/hooks/useStoreSelector';
import { listMeterReadings } from '@/selectors/meterSource';
import { selectVisibleSystems } from '@/selectors/state';

/** Asks for the first or the second meter reading. */
export const NoYieldState: FC = () => {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const navigation = useStackNavigation();
  const readSeries = useSeriesReader();
  const system = useStoreSelector(selectVisibleSystems).find(
    ({ source }) => source === 'manual',
  );
  if (!system) {
    return (
      <CenteredState
        icon="inverter"
        title={t('overview.empty.inverterTitle')}
        message={t('overview.empty.inverterMessage')}
      >
        <AddPastYieldsButton />
      </CenteredState>
    );
  }
  const lastReading = listMeterReadings(readSeries, system.id).at(-1);
  return (
    <CenteredState
      icon="meter"
      title={t(
        lastReading
          ? 'overview.empty.secondTitle'
          : 'overview.empty.firstTitle',
      )}
      message={
        lastReading
          ? t('overview.empty.secondMessage', {
              date: formatDate(lastReading.date),
            })
          : t('overview.empty.firstMessage')
      }
      action={{
        label: t('meter.add'),
        icon: 'plus',
        onPress: () =>
          navigation.navigate('MeterEntry', { systemId: system.id }),
      }}
    >
      <AddPastYieldsButton />
    </CenteredState>
  );
};
