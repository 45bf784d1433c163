import type { IsoDate } from '../calendar';
import { sumBy } from '../math';
import type { Alert, AlertDay } from './alert';
import type { Finding, RuleResult } from './finding';

/** An alert that has not been matched with the stored ones yet. */
export type Outage = Omit<Alert, 'id' | 'systemId' | 'type' | 'stringId'>;

interface OutageState {
  opening: Pick<Outage, 'startDate' | 'openedDate' | 'isHomeAssumed'>;
  days: AlertDay[];
  endDate: IsoDate;
  /** Stands in on days without a reading. Stays 0 for rules without a ratio. */
  lastRatio: number;
  normalDayCount: number;
}

const createState = (opening: OutageState['opening']): OutageState => ({
  opening,
  days: [],
  endDate: opening.startDate,
  lastRatio: 0,
  normalDayCount: 0,
});

const addDay = (outage: OutageState, day: AlertDay): void => {
  outage.days.push(day);
  outage.lastRatio = day.ratio ?? outage.lastRatio;
  if (day.state !== 'inconclusive') {
    outage.endDate = day.date;
    outage.normalDayCount =
      day.state === 'normal' ? outage.normalDayCount + 1 : 0;
  }
};

const addFinding = (outage: OutageState, finding: Finding): void => {
  const { date, state, ratio, affectedKwh } = finding;
  const missingShare =
    state === 'normal' ? 0 : Math.max(0, 1 - (ratio ?? outage.lastRatio));
  const missingKwh = affectedKwh * missingShare;
  if (state !== 'inconclusive' || ratio !== null || missingKwh > 0) {
    addDay(outage, { date, state, ratio, missingKwh });
  }
};

const toOutage = (
  { opening, days, endDate }: OutageState,
  status: Outage['status'],
): Outage => ({
  ...opening,
  status,
  endDate,
  days,
  missingKwh: sumBy(days, day => day.missingKwh),
});

/** Restores an alert as it stood after its last stored day before the window. */
const resumeAlert = (alert: Alert, windowStart: IsoDate): OutageState => {
  const { startDate, openedDate, isHomeAssumed } = alert;
  const outage = createState({ startDate, openedDate, isHomeAssumed });
  for (const day of alert.days.filter(({ date }) => date < windowStart)) {
    addDay(outage, day);
  }
  return outage;
};

/**
 * Groups a rule's findings into outages. `carriedAlert` is the stored alert
 * that started before the window and reaches into it.
 */
export const deriveOutages = (
  { findings, windowStart, recoveryDayCount }: RuleResult,
  carriedAlert: Alert | undefined,
): Outage[] => {
  const outages: Outage[] = [];
  let current = carriedAlert && resumeAlert(carriedAlert, windowStart);
  const resumedUntil = current?.days.at(-1)?.date ?? '';
  let unassigned: Finding[] = [];

  for (const finding of findings.filter(({ date }) => date > resumedUntil)) {
    unassigned.push(finding);
    const { opening, date } = finding;
    const previousEndDate = outages.at(-1)?.endDate ?? '';
    if (opening && opening.startDate > previousEndDate) {
      current ??= createState({ ...opening, openedDate: date });
    }
    if (!current) {
      continue;
    }
    for (const pending of unassigned) {
      if (pending.date >= current.opening.startDate) {
        addFinding(current, pending);
      }
    }
    unassigned = [];
    if (current.normalDayCount >= recoveryDayCount) {
      outages.push(toOutage(current, 'closed'));
      current = undefined;
    }
  }
  return current ? [...outages, toOutage(current, 'open')] : outages;
};
