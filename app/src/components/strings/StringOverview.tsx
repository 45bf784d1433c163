import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Divider } from 'react-native-paper';

import type { PvSystem } from '@sonnensoll/core/system';

import { InverterRow } from '@/components/inverter/InverterRow';
import { CenteredState } from '@/components/layout/CenteredState';
import { Columns } from '@/components/layout/Columns';
import { AppButton } from '@/components/styled/AppButton';
import { AppText } from '@/components/styled/AppText';
import { Footnote } from '@/components/styled/Footnote';
import { Card } from '@/components/styled/primitives';
import { TitledCard } from '@/components/styled/TitledCard';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import { useInverterState } from '@/hooks/useInverterState';
import { useLastReadText } from '@/hooks/useLastReadText';
import { useSeriesReader } from '@/hooks/useSeriesReader';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { listAlerts } from '@/selectors/alerts';
import { isInverterSystem } from '@/selectors/inverterState';
import { listStringReadings } from '@/selectors/stringReadings';

import { StringColumns } from './StringColumns';
import { StringTableRow } from './StringTableRow';
import { useStringPolling } from './useStringPolling';

export interface StringOverviewProps {
  system: PvSystem;
}

export const StringOverview: FC<StringOverviewProps> = ({ system }) => {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const hasLargeText = useHasLargeText();
  const { snapshot } = useInverterState(system.id);
  const readings = listStringReadings(
    system,
    snapshot,
    listAlerts(useSeriesReader(), system.id),
  );
  const lastReadText = useLastReadText(snapshot?.timestampMs);
  useStringPolling(system.id);

  const editAction = {
    label: t('strings.edit'),
    onPress: (): void =>
      navigation.navigate('SystemWizard', {
        systemId: system.id,
        step: 'source',
      }),
  };
  if (!isInverterSystem(system) || readings.length === 0) {
    return (
      <CenteredState
        icon="solar-panel"
        title={t('strings.emptyTitle')}
        message={t('strings.emptyMessage')}
        action={editAction}
      />
    );
  }
  const maxModulePowerW = Math.max(
    ...readings.map(({ powerW, moduleCount }) => (powerW ?? 0) / moduleCount),
  );
  const statuses = [...new Set(readings.map(({ status }) => status))];

  return (
    <Columns
      start={
        <>
          <Card>
            {!hasLargeText && (
              <>
                <StringColumns
                  variant="labelMedium"
                  color="onSurfaceVariant"
                  name={t('strings.name')}
                  power={t('strings.power')}
                  voltage={t('strings.voltage')}
                />
                <Divider />
              </>
            )}
            {readings.map(reading => (
              <StringTableRow
                key={reading.id}
                reading={reading}
                maxModulePowerW={maxModulePowerW}
              />
            ))}
            <Footnote>{lastReadText}</Footnote>
          </Card>
          <InverterRow system={system} />
        </>
      }
      end={
        <>
          <TitledCard title={t('strings.legend')}>
            {statuses.map(status => (
              <View key={status} accessible>
                <AppText variant="titleSmall">
                  {t(`strings.statuses.${status}.label`)}
                </AppText>
                <AppText>{t(`strings.statuses.${status}.description`)}</AppText>
              </View>
            ))}
            <Footnote>{t('strings.method')}</Footnote>
          </TitledCard>
          <AppButton mode="text" icon="pencil" {...editAction} />
        </>
      }
    />
  );
};
