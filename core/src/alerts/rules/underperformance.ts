import type { IsoDate } from '../../calendar';
import { isAtLeast } from '../../math';
import type { Finding } from '../finding';
import { appendEvidence, classifyRatio } from '../finding';
import type { YieldDay } from '../yieldDay';
import { isProductiveDay, isTotalOutageDay } from '../yieldDay';

const FAULT_RATIO = 0.7;
const RECOVERY_RATIO = 0.9;
const LOW_SUNNY_DAY_COUNT = 3;
const LOW_SUNNY_SPAN_DAYS = 5;
const TOTAL_OUTAGE_DAY_COUNT = 2;
export const YIELD_RECOVERY_DAY_COUNT = 2;

const classifyDay = (day: YieldDay): Finding['state'] => {
  if (isTotalOutageDay(day)) {
    return 'faulty';
  }
  return day.isReliable && day.isSunny
    ? classifyRatio(day.ratio, FAULT_RATIO, RECOVERY_RATIO)
    : 'inconclusive';
};

/**
 * Opens on 3 low sunny days within 5 calendar days, or on 2 successive
 * productive days without yield.
 */
export const assessUnderperformance = (
  days: readonly YieldDay[],
): Finding[] => {
  let lowSunnyDays: YieldDay[] = [];
  let totalOutageDays: YieldDay[] = [];
  // In dull weather a fault shows on single days long before the rule is met.
  let faultySince: IsoDate | undefined;
  let normalDayCount = 0;
  const findings: Finding[] = [];

  for (const day of days) {
    const { date, ratio, expectedKwh } = day;
    const state = classifyDay(day);
    const finding: Finding = { date, state, ratio, affectedKwh: expectedKwh };
    findings.push(finding);

    if (isProductiveDay(day)) {
      totalOutageDays = isTotalOutageDay(day)
        ? appendEvidence(totalOutageDays, day)
        : [];
    }
    if (state !== 'faulty') {
      normalDayCount += state === 'normal' ? 1 : 0;
      faultySince = isAtLeast(ratio, FAULT_RATIO) ? undefined : faultySince;
      continue;
    }

    // Days before a recovery belong to the previous outage.
    if (normalDayCount >= YIELD_RECOVERY_DAY_COUNT) {
      lowSunnyDays = [];
    }
    normalDayCount = 0;
    faultySince ??= date;

    let firstCountedDay: YieldDay | undefined;
    if (totalOutageDays.length >= TOTAL_OUTAGE_DAY_COUNT) {
      firstCountedDay = totalOutageDays[0];
    }
    if (day.isSunny) {
      lowSunnyDays = appendEvidence(lowSunnyDays, day, LOW_SUNNY_SPAN_DAYS);
      if (lowSunnyDays.length >= LOW_SUNNY_DAY_COUNT) {
        firstCountedDay = lowSunnyDays[0];
      }
    }
    if (firstCountedDay) {
      const { date: countedDate } = firstCountedDay;
      finding.opening = {
        startDate: faultySince < countedDate ? faultySince : countedDate,
      };
    }
  }
  return findings;
};
