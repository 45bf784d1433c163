import type { FC } from 'react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { PvSystem } from '@sonnensoll/core/system';
import { toDisplayPercent } from '@sonnensoll/core/verdict';

import { ExcuseDialog } from '@/components/alerts/ExcuseDialog';
import { AppButton } from '@/components/styled/AppButton';
import { AppText } from '@/components/styled/AppText';
import { Footnote } from '@/components/styled/Footnote';
import { LIVE_REGION_PROPS } from '@/components/styled/liveRegion';
import { Column, Fill, Row } from '@/components/styled/primitives';
import { useFormatter } from '@/hooks/useFormatter';
import { useStoreDispatch } from '@/hooks/useStoreDispatch';
import type { ComparedDay } from '@/selectors/comparedDays';
import { setExcuseReason } from '@/tasks/alerts/setExcuseReason';
import { trySave } from '@/utils/toast';

import { describeDayKind, describeDayValues } from './dayTexts';

export interface DayDetailsProps {
  day: ComparedDay;
  systems: PvSystem[];
}

/** The values of the tapped day, and the button that excuses it. */
export const DayDetails: FC<DayDetailsProps> = ({ day, systems }) => {
  const { t } = useTranslation();
  const { formatDate, formatPercent } = useFormatter();
  const dispatch = useStoreDispatch();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const range = { from: day.date, to: day.date };
  const systemIds = systems.map(({ id }) => id);
  const omittedNames = day.omittedRecords.map(({ systemName }) => systemName);

  return (
    <Column $gap={0.5}>
      <Row accessible {...LIVE_REGION_PROPS}>
        <Fill>
          <AppText variant="labelLarge" color="onSurfaceVariant">
            {formatDate(day.date)}
          </AppText>
          <AppText variant="titleMedium">{describeDayValues(day)}</AppText>
          <Footnote>{describeDayKind(day)}</Footnote>
          {omittedNames.length > 0 && (
            <Footnote>
              {t('alerts.daily.omitted', { names: omittedNames.join(', ') })}
            </Footnote>
          )}
        </Fill>
        {day.ratio !== undefined && !day.isExcused && (
          <AppText variant="headlineSmall">
            {formatPercent(toDisplayPercent(day.ratio))}
          </AppText>
        )}
      </Row>
      {day.isExcused ? (
        <AppButton
          mode="text"
          label={t('alerts.excuse.undo')}
          onPress={() =>
            trySave(() =>
              dispatch(setExcuseReason(systemIds, range, undefined)),
            )
          }
        />
      ) : (
        <AppButton
          mode="text"
          label={t('alerts.excuse.addDay')}
          onPress={() => setIsDialogOpen(true)}
        />
      )}
      {isDialogOpen && (
        <ExcuseDialog
          systems={systems}
          range={range}
          onDismiss={() => setIsDialogOpen(false)}
        />
      )}
    </Column>
  );
};
