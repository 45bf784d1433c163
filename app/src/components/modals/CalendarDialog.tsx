import type { FC } from 'react';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import {
  DatePickerModal,
  de,
  enGB,
  registerTranslation,
} from 'react-native-paper-dates';

import moment from 'moment';

import type { DateRange, IsoDate } from '@sonnensoll/core/calendar';
import { getYear } from '@sonnensoll/core/calendar';

registerTranslation('de', de);
registerTranslation('en-GB', enGB);

export interface CalendarDialogProps {
  title: string;
  date: IsoDate;
  range: DateRange;
  onSelect: (date: IsoDate) => void;
  onDismiss: () => void;
}

// The picker works in the phone's time zone, so dates cross as local midnights.
const toLocalMidnight = (date: IsoDate): Date => moment(date).toDate();

export const CalendarDialog: FC<CalendarDialogProps> = ({
  title,
  date,
  range,
  onSelect,
  onDismiss,
}) => {
  const { t, i18n } = useTranslation();
  // The picker resets its selection whenever it gets a new Date object.
  const initialDate = useMemo(() => toLocalMidnight(date), [date]);
  const confirmDate = ({
    date: selected,
  }: {
    date: Date | undefined;
  }): void => {
    onDismiss();
    if (selected) {
      onSelect(moment(selected).format('YYYY-MM-DD'));
    }
  };
  return (
    <DatePickerModal
      visible
      mode="single"
      locale={i18n.language === 'de' ? 'de' : 'en-GB'}
      label={title}
      saveLabel={t('common.apply')}
      startWeekOnMonday
      allowEditing={false}
      inputEnabled={false}
      date={initialDate}
      startYear={getYear(range.from)}
      endYear={getYear(range.to)}
      validRange={{
        startDate: toLocalMidnight(range.from),
        endDate: toLocalMidnight(range.to),
      }}
      onConfirm={confirmDate}
      onDismiss={onDismiss}
    />
  );
};
