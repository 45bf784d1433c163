import { useTranslation } from 'react-i18next';

import { GERMAN_TIME_ZONE, getLocalDate } from '@sonnensoll/core/calendar';

import { useFormatter } from './useFormatter';
import { useToday } from './useToday';

/** Says when an inverter was last read. The date is left out for today. */
export const useLastReadText = (timestampMs: number | undefined): string => {
  const { t } = useTranslation();
  const { formatTime, formatDateTime } = useFormatter();
  const today = useToday();
  if (timestampMs === undefined) {
    return t('inverter.neverRead');
  }
  const isToday = getLocalDate(timestampMs, GERMAN_TIME_ZONE) === today;
  return t('inverter.lastRead', {
    time: isToday ? formatTime(timestampMs) : formatDateTime(timestampMs),
  });
};
