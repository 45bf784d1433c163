import type { FC } from 'react';
import { useTranslation } from 'react-i18next';

import type { IsoDate } from '@sonnensoll/core/calendar';
import {
  addDays,
  countDaysBetween,
  getYear,
  getYearRange,
} from '@sonnensoll/core/calendar';

import { AppSlider } from '@/components/forms/AppSlider';
import { ChipSelect } from '@/components/forms/ChipSelect';
import { Card } from '@/components/styled/primitives';
import { useFormatter } from '@/hooks/useFormatter';
import { useToday } from '@/hooks/useToday';

import {
  getSolstices,
  MINUTE_STEP,
  MINUTES_PER_HOUR,
  toTimestampMs,
} from './sunDay';

export interface SunControlsProps {
  date: IsoDate;
  minuteOfDay: number;
  onDateChange: (date: IsoDate) => void;
  onMinuteChange: (minuteOfDay: number) => void;
}

/** These bounds include every sunrise and sunset in Germany. */
const FIRST_MINUTE = 4 * MINUTES_PER_HOUR;
const LAST_MINUTE = 22.5 * MINUTES_PER_HOUR;

export const SunControls: FC<SunControlsProps> = ({
  date,
  minuteOfDay,
  onDateChange,
  onMinuteChange,
}) => {
  const { t } = useTranslation();
  const { formatDate, formatTime } = useFormatter();
  const today = useToday();
  const year = getYearRange(getYear(date));
  const [summerSolstice, winterSolstice] = getSolstices(date);
  const solsticeOptions = [
    { value: summerSolstice, label: t('house.summerSolstice') },
    { value: winterSolstice, label: t('house.winterSolstice') },
  ].filter(({ value }) => value !== today);
  return (
    <>
      <Card $gap={0}>
        <AppSlider
          label={t('house.date')}
          valueText={formatDate(date)}
          min={0}
          max={countDaysBetween(year.from, year.to)}
          value={countDaysBetween(year.from, date)}
          onChange={dayIndex => onDateChange(addDays(year.from, dayIndex))}
        />
        <AppSlider
          label={t('house.time')}
          valueText={formatTime(toTimestampMs(date, minuteOfDay))}
          min={FIRST_MINUTE}
          max={LAST_MINUTE}
          step={MINUTE_STEP}
          value={minuteOfDay}
          onChange={onMinuteChange}
        />
      </Card>
      <ChipSelect
        label={t('house.shortcuts')}
        options={[
          { value: today, label: t('house.today') },
          ...solsticeOptions,
        ]}
        value={date}
        onChange={onDateChange}
      />
    </>
  );
};
