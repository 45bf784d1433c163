import type { ComparedDay } from '@/selectors/comparedDays';
import { i18n } from '@/translations/i18n';
import { getFormatter } from '@/utils/getFormatter';

import { getDayKind } from './dayKinds';

export const describeDayValues = ({
  actualKwh,
  expectedKwh,
}: ComparedDay): string => {
  const { formatKwh } = getFormatter(i18n.language);
  if (actualKwh === undefined) {
    return expectedKwh === undefined
      ? i18n.t('alerts.daily.values.none')
      : i18n.t('alerts.daily.values.noYield', {
          expected: formatKwh(expectedKwh),
        });
  }
  const actual = formatKwh(actualKwh);
  return expectedKwh === undefined
    ? i18n.t('alerts.daily.values.noWeather', { actual })
    : i18n.t('alerts.daily.values.both', {
        actual,
        expected: formatKwh(expectedKwh),
      });
};

export const describeDayKind = (day: ComparedDay): string =>
  [
    i18n.t(`alerts.daily.kinds.${getDayKind(day)}`),
    day.quality && i18n.t(`alerts.daily.qualities.${day.quality}`),
  ]
    .filter(Boolean)
    .join(', ');
