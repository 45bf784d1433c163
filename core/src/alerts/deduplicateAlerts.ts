import { sumBy } from '../math';
import type { Alert } from './alert';
import { hasCountedDayAfter, hasCountedDayDuring } from './alert';
import type { MonitoredString } from './inputs';
import type { NotificationLog } from './notifications';
import { isNotified } from './notifications';
import { listStringCauses } from './stringCauses';

type ListCauses = (symptom: Alert, alerts: readonly Alert[]) => Alert[];

/** Bypassed modules lower the power of their string, so `stringLow` can open too. */
const listBypassCauses: ListCauses = (symptom, alerts) =>
  symptom.type === 'stringLow'
    ? alerts.filter(
        cause =>
          cause.type === 'bypass' &&
          cause.stringId === symptom.stringId &&
          hasCountedDayDuring(symptom, cause),
      )
    : [];

const hasOutlasted = (cause: Alert, symptom: Alert): boolean =>
  symptom.status === 'closed' && hasCountedDayAfter(cause, symptom.endDate);

/** Keeps the alert that was notified first, or else the causes, which are more specific. */
const selectDuplicates = (
  symptom: Alert,
  causes: readonly Alert[],
  log: NotificationLog,
): Alert[] => {
  if (isNotified(symptom, log)) {
    return causes.filter(
      cause => !isNotified(cause, log) && !hasOutlasted(cause, symptom),
    );
  }
  return causes.length > 0 ? [symptom] : [];
};

const omitDuplicates = (
  alerts: readonly Alert[],
  listCauses: ListCauses,
  log: NotificationLog,
): Alert[] => {
  const duplicates = alerts
    .filter(({ status }) => status !== 'withdrawn')
    .flatMap(alert => selectDuplicates(alert, listCauses(alert, alerts), log));
  return alerts.filter(alert => !duplicates.includes(alert));
};

type IncludesLoss = (alert: Alert, other: Alert) => boolean;

/** A low or bypassed string stays open, and keeps counting, after it has failed. */
const includesFailureLoss: IncludesLoss = (alert, other) =>
  alert.type !== 'stringFail' &&
  other.type === 'stringFail' &&
  other.stringId === alert.stringId;

const includesStringLoss: IncludesLoss = (alert, other) =>
  alert.type === 'underperform' && other.stringId !== undefined;

const subtractLosses = (alert: Alert, others: readonly Alert[]): Alert => {
  const otherDays = others.flatMap(other => other.days);
  const days = alert.days.map(day => {
    const sharedKwh = sumBy(
      otherDays.filter(({ date }) => date === day.date),
      ({ missingKwh }) => missingKwh,
    );
    return { ...day, missingKwh: Math.max(0, day.missingKwh - sharedKwh) };
  });
  return { ...alert, days, missingKwh: sumBy(days, day => day.missingKwh) };
};

const separateLosses = (
  alerts: readonly Alert[],
  includesLoss: IncludesLoss,
): Alert[] =>
  alerts.map(alert => {
    const others = alerts.filter(
      other => other.status !== 'withdrawn' && includesLoss(alert, other),
    );
    return others.length > 0 ? subtractLosses(alert, others) : alert;
  });

/** Returns one alert per fault of a system, with losses that can be added up. */
export const deduplicateAlerts = (
  alerts: readonly Alert[],
  strings: readonly MonitoredString[],
  log: NotificationLog,
): Alert[] => {
  const distinctAlerts = omitDuplicates(
    omitDuplicates(alerts, listBypassCauses, log),
    (symptom, candidates) => listStringCauses(symptom, candidates, strings),
    log,
  );
  return separateLosses(
    separateLosses(distinctAlerts, includesFailureLoss),
    includesStringLoss,
  );
};
