import type { Alert, PlannedNotification } from '@sonnensoll/core/alerts';
import { computeMissingEur, listCountedDays } from '@sonnensoll/core/alerts';
import type { DateRange } from '@sonnensoll/core/calendar';
import { sumBy } from '@sonnensoll/core/math';
import type { Tariffs } from '@sonnensoll/core/prices';
import type { PvSystem } from '@sonnensoll/core/system';

import { listMonitoredStrings } from '@/selectors/monitoredStrings';
import { getSystemTariffs } from '@/selectors/portfolio';
import { i18n } from '@/translations/i18n';
import type { LocalNotification } from '@/types/notifications';

import { getFormatter } from './getFormatter';

export interface AlertTexts {
  title: string;
  period: string;
  /** What was observed. */
  finding: string;
  /** Undefined while no missing energy is known. */
  loss: { energy: string; amount: string } | undefined;
}

export const describePeriod = ({ from, to }: DateRange): string => {
  const { formatDate } = getFormatter(i18n.language);
  return from === to
    ? formatDate(from)
    : i18n.t('alerts.period', { from: formatDate(from), to: formatDate(to) });
};

export const getAlertTexts = (
  alert: Alert,
  system: PvSystem,
  defaultTariffs: Tariffs,
): AlertTexts => {
  const { formatDate, formatEur, formatKwh, formatPercent } = getFormatter(
    i18n.language,
  );
  const { type, status, startDate, endDate, missingKwh } = alert;
  const { electricity } = getSystemTariffs(system, defaultTariffs);
  const pvString = listMonitoredStrings(system).find(
    ({ id }) => id === alert.stringId,
  );
  const days = listCountedDays(alert);
  const meanRatio = sumBy(days, day => day.ratio ?? 0) / days.length;
  return {
    title: i18n.t(`alerts.types.${type}.title`, {
      name: pvString?.name ?? i18n.t('strings.removed'),
    }),
    period:
      status === 'open'
        ? i18n.t('alerts.since', { date: formatDate(startDate) })
        : describePeriod({ from: startDate, to: endDate }),
    finding: alert.isHomeAssumed
      ? i18n.t('alerts.types.noContact.findingIfHome')
      : i18n.t(`alerts.types.${type}.finding`, {
          dayCount: days.length,
          percent: formatPercent(100 * meanRatio),
        }),
    loss:
      missingKwh > 0
        ? {
            energy: formatKwh(missingKwh),
            amount: formatEur(computeMissingEur(alert, electricity)),
          }
        : undefined,
  };
};

export const composeNotification = (
  { id, stage, alert }: PlannedNotification,
  system: PvSystem,
  defaultTariffs: Tariffs,
): LocalNotification => {
  const { title, period, finding, loss } = getAlertTexts(
    alert,
    system,
    defaultTariffs,
  );
  const sentences = [
    i18n.t(`alerts.stages.${stage}.body`, { title, period, finding }),
    loss &&
      i18n.t(
        stage === 'closed' ? 'alerts.lossTotal' : 'alerts.lossSoFar',
        loss,
      ),
  ];
  return {
    id,
    title: i18n.t(`alerts.stages.${stage}.title`, {
      system: system.name,
      title,
    }),
    body: sentences.filter(Boolean).join(' '),
    target: { type: 'alert', systemId: system.id, alertId: alert.id },
  };
};
