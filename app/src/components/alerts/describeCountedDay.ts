import type { AlertDay, AlertType } from '@sonnensoll/core/alerts';
import { roundToDecimals } from '@sonnensoll/core/math';

import { i18n } from '@/translations/i18n';
import { getFormatter } from '@/utils/getFormatter';

/** Returns what was measured on `day`: a ratio, an energy, or no answer. */
export const describeCountedDay = (type: AlertType, day: AlertDay): string => {
  const { formatKwh, formatPercent } = getFormatter(i18n.language);
  if (type === 'noContact') {
    return i18n.t('alerts.details.noAnswer');
  }
  // Rounded down, so that a day just below a threshold does not appear to meet it.
  return day.ratio === null
    ? formatKwh(day.missingKwh)
    : formatPercent(Math.floor(roundToDecimals(100 * day.ratio, 1)));
};
