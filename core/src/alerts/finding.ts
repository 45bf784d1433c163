import type { IsoDate } from '../calendar';
import { countDaysBetween } from '../calendar';
import { isAtLeast } from '../math';
import type { Alert, AlertDay } from './alert';

/**
 * Half of the sample window, so that a check after three weeks still has all
 * the evidence that daily checks would have had.
 */
export const MAX_EVIDENCE_SPAN_DAYS = 21;

/** One rule's assessment of one day. */
export interface Finding extends Omit<AlertDay, 'missingKwh'> {
  /** The energy of which the share 1 − ratio is missing. */
  affectedKwh: number;
  /** Set if the rule's opening condition is met on this day. */
  opening?: Pick<Alert, 'startDate' | 'isHomeAssumed'>;
}

export interface RuleResult extends Pick<Alert, 'type' | 'stringId'> {
  /** Input before this date is gone, so stored alerts stand in for it. */
  windowStart: IsoDate;
  /** In ascending date order. */
  findings: Finding[];
  /** How many normal days after the last faulty one close an alert. */
  recoveryDayCount: number;
}

export const classifyRatio = (
  ratio: number,
  faultThreshold: number,
  recoveryThreshold: number,
): Finding['state'] => {
  if (isAtLeast(ratio, recoveryThreshold)) {
    return 'normal';
  }
  return isAtLeast(ratio, faultThreshold) ? 'inconclusive' : 'faulty';
};

/** Appends `item` and drops whatever lies outside the span that ends with it. */
export const appendEvidence = <Item extends { date: IsoDate }>(
  evidence: readonly Item[],
  item: Item,
  spanDays = MAX_EVIDENCE_SPAN_DAYS,
): Item[] => [
  ...evidence.filter(
    ({ date }) => countDaysBetween(date, item.date) < spanDays,
  ),
  item,
];
