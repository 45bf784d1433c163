import type { FC } from 'react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Divider } from 'react-native-paper';

import type { DateRange, IsoDate } from '@sonnensoll/core/calendar';
import { addDays } from '@sonnensoll/core/calendar';

import { AppIconButton } from '@/components/styled/AppIconButton';
import { AppText } from '@/components/styled/AppText';
import { Card, Fill, Row } from '@/components/styled/primitives';
import { useToday } from '@/hooks/useToday';
import { listComparedDays } from '@/selectors/comparedDays';
import { isInverterSystem } from '@/selectors/inverterState';
import type { SystemHistory } from '@/selectors/systemHistory';

import { DailyBars } from './DailyBars';
import { DayDetails } from './DayDetails';

export interface DailyCardProps {
  histories: SystemHistory[];
  yieldRange: DateRange;
}

/** More bars would be too narrow to tap on a phone. */
const PAGE_DAY_COUNT = 7;

/** Actual against expected energy, a week at a time. */
export const DailyCard: FC<DailyCardProps> = ({ histories, yieldRange }) => {
  const { t } = useTranslation();
  const yesterday = addDays(useToday(), -1);
  const [pageIndex, setPageIndex] = useState(0);
  const [tappedDate, setTappedDate] = useState<IsoDate>();

  // An inverter's missing days are shown, whereas a meter's have just not been read yet.
  const systems = histories.map(({ system }) => system);
  const lastDate =
    systems.some(isInverterSystem) || yieldRange.to > yesterday
      ? yesterday
      : yieldRange.to;
  const to = addDays(lastDate, -pageIndex * PAGE_DAY_COUNT);
  const from = addDays(to, 1 - PAGE_DAY_COUNT);
  const days = listComparedDays(histories, { from, to });
  const selectedDay =
    days.find(({ date }) => date === tappedDate) ??
    days.filter(({ ratio }) => ratio !== undefined).at(-1) ??
    days.at(-1);

  return (
    <Card>
      <Row $gap={0}>
        <Fill>
          <AppText role="heading" variant="titleMedium">
            {t('alerts.daily.title')}
          </AppText>
          <AppText color="onSurfaceVariant">
            {t('alerts.daily.subtitle')}
          </AppText>
        </Fill>
        <AppIconButton
          icon="chevron-left"
          label={t('alerts.daily.previous')}
          isDisabled={from <= yieldRange.from}
          onPress={() => setPageIndex(pageIndex + 1)}
        />
        <AppIconButton
          icon="chevron-right"
          label={t('alerts.daily.next')}
          isDisabled={pageIndex === 0}
          onPress={() => setPageIndex(pageIndex - 1)}
        />
      </Row>
      <DailyBars
        days={days}
        selectedDate={selectedDay?.date}
        onSelect={setTappedDate}
      />
      <Divider />
      {selectedDay && <DayDetails day={selectedDay} systems={systems} />}
    </Card>
  );
};
