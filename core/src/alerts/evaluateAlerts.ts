import { addDays, countDaysBetween } from '../calendar';
import type { Alert } from './alert';
import type { RuleResult } from './finding';
import type { AlertInput, InverterData } from './inputs';
import { YIELD_WINDOW_DAY_COUNT } from './inputs';
import { reconcileAlerts, withdrawAlert } from './reconcileAlerts';
import { assessBatteryDay } from './rules/batteryToGrid';
import { assessContact } from './rules/noContact';
import { assessStrings } from './rules/strings';
import {
  assessUnderperformance,
  YIELD_RECOVERY_DAY_COUNT,
} from './rules/underperformance';
import type { SampleDay } from './sampleDays';
import { groupSamplesByDay } from './sampleDays';
import type { DatedRecord } from './yieldDay';
import { listWindowRecords, toYieldDay } from './yieldDay';

const runInverterRules = (
  input: AlertInput,
  inverter: InverterData,
  records: readonly DatedRecord[],
): RuleResult[] => {
  const excusedDates = new Set(
    records.filter(record => record.isExcused).map(record => record.date),
  );
  const isCounted = (day: SampleDay<unknown>): boolean =>
    !excusedDates.has(day.date);
  const battery = groupSamplesByDay(inverter.batterySamples, input);
  const contact = groupSamplesByDay(inverter.contactAttempts, input);

  return [
    ...assessStrings(input, inverter, records),
    {
      type: 'batteryToGrid',
      windowStart: battery.windowStart,
      findings: battery.days.filter(isCounted).map(assessBatteryDay),
      recoveryDayCount: 2,
    },
    {
      type: 'noContact',
      windowStart: contact.windowStart,
      findings: assessContact(
        contact.days.filter(isCounted),
        input.coordinates,
      ),
      recoveryDayCount: 1,
    },
  ];
};

const runRules = (input: AlertInput): RuleResult[] => {
  const records = listWindowRecords(input);
  return [
    {
      type: 'underperform',
      windowStart: addDays(input.today, 1 - YIELD_WINDOW_DAY_COUNT),
      findings: assessUnderperformance(
        records.flatMap(record => toYieldDay(record) ?? []),
      ),
      recoveryDayCount: YIELD_RECOVERY_DAY_COUNT,
    },
    ...(input.inverter ? runInverterRules(input, input.inverter, records) : []),
  ];
};

const isAlertOfRule = (alert: Alert, result: RuleResult): boolean =>
  alert.type === result.type && alert.stringId === result.stringId;

/**
 * Derives one system's alerts from its data, oldest first. The result replaces
 * `storedAlerts`. Running it again on the same data changes nothing.
 */
export const evaluateAlerts = (input: AlertInput): Alert[] => {
  const { systemId, storedAlerts, today } = input;
  const results = runRules(input);
  const currentAlerts = results.flatMap(result =>
    reconcileAlerts(
      systemId,
      result,
      storedAlerts.filter(alert => isAlertOfRule(alert, result)),
    ),
  );
  // Nothing could ever close the alert of a removed string or inverter.
  const orphanedAlerts = storedAlerts
    .filter(alert => !results.some(result => isAlertOfRule(alert, result)))
    .map(alert => (alert.status === 'open' ? withdrawAlert(alert) : alert));
  // A clock that is set back hides the days that closed an alert.
  const laterClosedAlerts = storedAlerts.filter(
    ({ status, endDate }) => status === 'closed' && endDate > today,
  );

  return [...currentAlerts, ...orphanedAlerts]
    .map(alert => laterClosedAlerts.find(({ id }) => id === alert.id) ?? alert)
    .sort((left, right) => countDaysBetween(right.startDate, left.startDate));
};
