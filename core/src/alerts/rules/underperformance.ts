import type { IsoDate } from '../../calendar';
import { isAtLeast } from '../../math';
import type { Finding } from '../finding';
import { appendEvidence, classifyRatio } from '../finding';
import type { YieldDay } from '../yieldDay';
import { isProductiveDay, isTotalOutageDay } from '../yieldDay';

export const FAULT_RATIO = 0.7;
const RECOVERY_RATIO = 0.9;
const LOW_SPAN_DAYS = 5;
const LOW_SUNNY_DAY_COUNT = 3;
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

/** Returns the days that meet an opening condition, or none. */
const selectEvidence = (
  lowDays: readonly YieldDay[],
  totalOutageDays: readonly YieldDay[],
): readonly YieldDay[] => {
  const lowSunnyDays = lowDays.filter(day => day.isSunny);
  if (lowSunnyDays.length >= LOW_SUNNY_DAY_COUNT) {
    return lowSunnyDays;
  }
  return totalOutageDays.length >= TOTAL_OUTAGE_DAY_COUNT
    ? totalOutageDays
    : [];
};

/** Returns the evidence for each date on which an opening condition is met. */
const findEvidenceByDate = (
  days: readonly YieldDay[],
): Map<IsoDate, readonly YieldDay[]> => {
  const evidenceByDate = new Map<IsoDate, readonly YieldDay[]>();
  let lowDays: YieldDay[] = [];
  let totalOutageDays: YieldDay[] = [];
  let normalDayCount = 0;
  let isOpen = false;

  for (const day of days) {
    const state = classifyDay(day);
    if (state === 'inconclusive' && !isProductiveDay(day)) {
      continue;
    }
    if (state !== 'inconclusive') {
      normalDayCount = state === 'normal' ? normalDayCount + 1 : 0;
    }
    // Days before a recovery belong to the previous outage.
    if (isOpen && normalDayCount >= YIELD_RECOVERY_DAY_COUNT) {
      isOpen = false;
      lowDays = [];
    }
    if (isProductiveDay(day)) {
      totalOutageDays = isTotalOutageDay(day)
        ? appendEvidence(totalOutageDays, day)
        : [];
    }
    if (!isAtLeast(day.ratio, FAULT_RATIO)) {
      lowDays = appendEvidence(lowDays, day, LOW_SPAN_DAYS);
      const evidence = selectEvidence(lowDays, totalOutageDays);
      evidenceByDate.set(day.date, evidence);
      isOpen ||= evidence.length > 0;
    }
  }
  return evidenceByDate;
};

/** `days` must be in ascending date order. */
export const assessUnderperformance = (
  days: readonly YieldDay[],
): Finding[] => {
  const evidenceByDate = findEvidenceByDate(days);
  const evidenceDays = new Set([...evidenceByDate.values()].flat());
  // In dull weather a fault shows on single days long before the rule is met.
  let faultySince: IsoDate | undefined;
  const findings: Finding[] = [];

  for (const day of days) {
    const { date, ratio, expectedKwh } = day;
    const state = classifyDay(day);
    if (state === 'faulty') {
      faultySince ??= date;
    } else if (isAtLeast(ratio, FAULT_RATIO)) {
      faultySince = undefined;
    }

    let startDate = evidenceByDate.get(date)?.[0]?.date;
    if (startDate && faultySince && faultySince < startDate) {
      startDate = faultySince;
    }
    findings.push({
      date,
      state: evidenceDays.has(day) ? 'faulty' : state,
      ratio,
      affectedKwh: expectedKwh,
      opening: startDate ? { startDate } : undefined,
    });
  }
  return findings;
};
