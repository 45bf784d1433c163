import { countDaysBetween } from '../calendar';
import type { Alert } from './alert';
import { getAlertIdPrefix } from './alert';
import type { RuleResult } from './finding';
import type { Outage } from './lifeCycle';
import { deriveOutages } from './lifeCycle';

/** An outage that starts this soon after an unresolved alert continues it. */
const MAX_START_SHIFT_DAYS = 5;

const isOverlapping = (alert: Alert, outage: Outage): boolean =>
  outage.startDate <= alert.endDate &&
  (outage.status === 'open' || alert.startDate <= outage.endDate);

const isContinuation = (alert: Alert, outage: Outage): boolean =>
  alert.status !== 'closed' &&
  outage.startDate > alert.endDate &&
  countDaysBetween(alert.endDate, outage.startDate) <= MAX_START_SHIFT_DAYS;

const compareByPrecedence = (left: Alert, right: Alert): number =>
  Number(left.status === 'withdrawn') - Number(right.status === 'withdrawn') ||
  countDaysBetween(left.startDate, right.startDate);

/**
 * Pairs outages with stored alerts. Where a correction splits or merges them,
 * the latest parts are paired, since their notifications are still under way.
 */
const matchOutages = (
  outages: readonly Outage[],
  storedAlerts: readonly Alert[],
): Map<Outage, Alert> => {
  const matches = new Map<Outage, Alert>();
  for (const alert of [...storedAlerts].sort(compareByPrecedence)) {
    const candidates = outages.filter(outage => !matches.has(outage));
    const match =
      candidates.filter(outage => isOverlapping(alert, outage)).at(-1) ??
      candidates.find(outage => isContinuation(alert, outage));
    if (match) {
      matches.set(match, alert);
    }
  }
  return matches;
};

const createUniqueId = (baseId: string, alerts: readonly Alert[]): string => {
  const usedIds = new Set(alerts.map(alert => alert.id));
  let id = baseId;
  for (let suffix = 2; usedIds.has(id); suffix++) {
    id = `${baseId}:${suffix}`;
  }
  return id;
};

export const withdrawAlert = (alert: Alert): Alert => ({
  ...alert,
  status: 'withdrawn',
});

/** Updates `storedAlerts`, which must all be of `result`'s type and string. */
export const reconcileAlerts = (
  systemId: string,
  result: RuleResult,
  storedAlerts: readonly Alert[],
): Alert[] => {
  const { type, stringId, windowStart } = result;
  const isFinal = (alert: Alert): boolean =>
    alert.status !== 'open' && alert.endDate < windowStart;
  const revisableAlerts = storedAlerts.filter(alert => !isFinal(alert));
  const carriedAlert = revisableAlerts.find(
    alert => alert.status !== 'withdrawn' && alert.startDate < windowStart,
  );

  const outages = deriveOutages(result, carriedAlert);
  const matches = matchOutages(outages, revisableAlerts);
  const matchedAlerts = new Set(matches.values());
  const idPrefix = getAlertIdPrefix(systemId, type, stringId);

  return [
    ...storedAlerts.filter(isFinal),
    ...revisableAlerts
      .filter(alert => !matchedAlerts.has(alert))
      .map(withdrawAlert),
    ...outages.map(outage => ({
      id:
        matches.get(outage)?.id ??
        createUniqueId(`${idPrefix}:${outage.startDate}`, storedAlerts),
      systemId,
      type,
      stringId,
      ...outage,
    })),
  ];
};
