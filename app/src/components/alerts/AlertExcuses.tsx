import type { FC } from 'react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Alert } from '@sonnensoll/core/alerts';
import { listCountedDays } from '@sonnensoll/core/alerts';
import { doRangesOverlap } from '@sonnensoll/core/calendar';
import type { PvSystem } from '@sonnensoll/core/system';

import { AppButton } from '@/components/styled/AppButton';
import { ListSection } from '@/components/styled/ListSection';
import { TitledCard } from '@/components/styled/TitledCard';
import { useSeriesReader } from '@/hooks/useSeriesReader';
import { useStoreDispatch } from '@/hooks/useStoreDispatch';
import { listExcusedRanges } from '@/selectors/excusedRanges';
import { setExcuseReason } from '@/tasks/alerts/setExcuseReason';
import { trySave } from '@/utils/toast';

import { ExcuseDialog } from './ExcuseDialog';
import { ExcusedRangeRow } from './ExcusedRangeRow';

export interface AlertExcusesProps {
  alert: Alert;
  system: PvSystem;
}

/** Excuses the days of an alert, and lists those already excused for undoing. */
export const AlertExcuses: FC<AlertExcusesProps> = ({ alert, system }) => {
  const { t } = useTranslation();
  const dispatch = useStoreDispatch();
  const readSeries = useSeriesReader();
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  const range = {
    from: alert.startDate,
    to: listCountedDays(alert).at(-1)?.date ?? alert.endDate,
  };
  const canBeSnow = alert.type !== 'batteryToGrid';
  const excusedRanges = listExcusedRanges(readSeries, system.id).filter(
    excused => doRangesOverlap(excused, range),
  );

  return (
    <>
      {alert.status !== 'withdrawn' && (
        <TitledCard
          title={t('alerts.details.otherReason')}
          subtitle={t(
            canBeSnow
              ? 'alerts.details.otherReasonHint'
              : 'alerts.details.intendedHint',
          )}
        >
          {canBeSnow && (
            <AppButton
              mode="tonal"
              icon="snow"
              label={t('alerts.details.snow')}
              onPress={() =>
                trySave(() =>
                  dispatch(setExcuseReason([system.id], range, 'snow')),
                )
              }
            />
          )}
          <AppButton
            mode={canBeSnow ? 'text' : 'tonal'}
            label={t(
              canBeSnow ? 'alerts.details.anotherReason' : 'alerts.excuse.add',
            )}
            onPress={() => setIsDialogOpen(true)}
          />
        </TitledCard>
      )}
      {excusedRanges.length > 0 && (
        <ListSection title={t('alerts.excuse.title')}>
          {excusedRanges.map(excused => (
            <ExcusedRangeRow
              key={excused.from}
              systemId={system.id}
              range={excused}
            />
          ))}
        </ListSection>
      )}
      {isDialogOpen && (
        <ExcuseDialog
          systems={[system]}
          range={range}
          onDismiss={() => setIsDialogOpen(false)}
        />
      )}
    </>
  );
};
