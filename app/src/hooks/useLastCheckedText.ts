import { useTranslation } from 'react-i18next';

import { GERMAN_TIME_ZONE, getLocalDate } from '@sonnensoll/core/calendar';

import { useFormatter } from './useFormatter';
import { useStoreSelector } from './useStoreSelector';
import { useToday } from './useToday';

export const useLastCheckedText = (): string => {
  const { t } = useTranslation();
  const { formatTime, formatDateTime } = useFormatter();
  const today = useToday();
  const checkedAtMs = useStoreSelector(state => state.alertCheck.checkedAtMs);
  if (checkedAtMs === null) {
    return t('alerts.check.never');
  }
  const isToday = getLocalDate(checkedAtMs, GERMAN_TIME_ZONE) === today;
  return t('alerts.check.lastChecked', {
    time: isToday
      ? t('alerts.check.today', { time: formatTime(checkedAtMs) })
      : formatDateTime(checkedAtMs),
  });
};
