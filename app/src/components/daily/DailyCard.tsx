import type { FC } from 'react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';

import type { DateRange, IsoDate } from '@sonnensoll/core/calendar';
import { addDays } from '@sonnensoll/core/calendar';

import { AppIconButton } from '@/components/styled/AppIconButton';
import { AppText } from '@/components/styled/AppText';
import { Card, Fill, Row } from '@/components/styled/primitives';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { useToday } from '@/hooks/useToday';
import { listComparedDays } from '@/selectors/comparedDays';
import { isInverterSystem } from '@/selectors/inverterState';
import type { SystemHistory } from '@/selectors/systemHistory';
import { SPACING } from '@/theme/dimensions';

import { countDaysPerPage, MAX_DAYS_PER_PAGE } from './countDaysPerPage';
import { DailyBars } from './DailyBars';
import { DayDetails } from './DayDetails';

export interface DailyCardProps {
  histories: SystemHistory[];
  yieldRange: DateRange;
}

/** Actual against expected energy, up to a week at a time. */
export const DailyCard: FC<DailyCardProps> = ({ histories, yieldRange }) => {
  const { t } = useTranslation();
  const yesterday = addDays(useToday(), -1);
  const [pageIndex, setPageIndex] = useState(0);
  const [tappedDate, setTappedDate] = useState<IsoDate>();
  const [chartSize, handleChartLayout] = useLayoutSize();
  const dayCount = chartSize
    ? countDaysPerPage(chartSize.width)
    : MAX_DAYS_PER_PAGE;

  // An inverter's missing days are shown, whereas a meter's have just not been read yet.
  const systems = histories.map(({ system }) => system);
  const lastDate =
    systems.some(isInverterSystem) || yieldRange.to > yesterday
      ? yesterday
      : yieldRange.to;
  const to = addDays(lastDate, -pageIndex * dayCount);
  const from = addDays(to, 1 - dayCount);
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
      <View
        testID="daily-chart"
        style={styles.chart}
        onLayout={handleChartLayout}
      >
        <DailyBars
          days={days}
          selectedDate={selectedDay?.date}
          onSelect={setTappedDate}
        />
      </View>
      <Divider />
      {selectedDay && <DayDetails day={selectedDay} systems={systems} />}
    </Card>
  );
};

const styles = StyleSheet.create({
  chart: { gap: SPACING, marginHorizontal: -SPACING },
});
