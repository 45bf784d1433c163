import { sumBy } from '../../math';
import type { AlertType } from '../alert';
import type { RuleResult } from '../finding';
import type { AlertInput, InverterData } from '../inputs';
import { groupSamplesByDay } from '../sampleDays';
import type { DatedRecord } from '../yieldDay';
import { isTotalOutageDay, toYieldDay } from '../yieldDay';
import type { StringFinding } from './brightDays';
import { assessBrightDays } from './brightDays';
import { measureStringVoltage } from './bypass';
import { assessStringFailure } from './stringFail';
import { measureStringPower } from './stringLow';
import { listComparisons, toStringDay } from './stringReadings';

/** A total outage belongs to the system's alert, and so does its energy. */
const isUsableForStrings = (record: DatedRecord): boolean => {
  const yieldDay = toYieldDay(record);
  return !record.isExcused && !(yieldDay && isTotalOutageDay(yieldDay));
};

/** Bypassed modules lower the power too, which must not open a second alert. */
const omitExplainedOpenings = (
  lowFindings: readonly StringFinding[],
  bypassFindings: readonly StringFinding[],
): StringFinding[] => {
  const bypassDates = new Set(
    bypassFindings.filter(({ opening }) => opening).map(({ date }) => date),
  );
  return lowFindings.map(finding =>
    bypassDates.has(finding.date)
      ? { ...finding, opening: undefined }
      : finding,
  );
};

/** Runs the three string rules on every configured string. */
export const assessStrings = (
  input: AlertInput,
  inverter: InverterData,
  records: readonly DatedRecord[],
): RuleResult[] => {
  const usableRecords = records.filter(isUsableForStrings);
  const usableDates = new Set(usableRecords.map(({ date }) => date));
  const { windowStart, days } = groupSamplesByDay(
    inverter.stringSamples,
    input,
  );
  const allComparisons = days
    .filter(({ date }) => usableDates.has(date))
    .flatMap(day => listComparisons(toStringDay(day, inverter)));
  // Without weather the actual yield stands in, which understates the loss.
  const systemDays = usableRecords
    .map(({ date, expectation, dailyYield }) => ({
      date,
      systemKwh: expectation?.expectedKwh ?? dailyYield?.kwh ?? 0,
    }))
    .filter(({ date, systemKwh }) => date >= windowStart || systemKwh > 0);
  const totalModuleCount = sumBy(inverter.strings, item => item.moduleCount);

  return inverter.strings.flatMap(definition => {
    const moduleShare = definition.moduleCount / totalModuleCount;
    const toResult = (
      type: AlertType,
      stringFindings: readonly StringFinding[],
      recoveryDayCount: number,
    ): RuleResult => {
      const byDate = new Map(stringFindings.map(item => [item.date, item]));
      // Days without a reading are included, since the fault costs energy then.
      const findings = systemDays.map(({ date, systemKwh }) => {
        const finding = byDate.get(date);
        return {
          date,
          state: finding?.state ?? 'inconclusive',
          ratio: finding?.ratio ?? null,
          opening: finding?.opening,
          affectedKwh: systemKwh * moduleShare,
        };
      });
      const stringId = definition.id;
      return { type, stringId, windowStart, findings, recoveryDayCount };
    };

    const comparisons = allComparisons.filter(
      ({ own }) => own.definition === definition,
    );
    const failFindings = assessStringFailure(comparisons, input.coordinates);
    const lowFindings = assessBrightDays(comparisons, measureStringPower);
    const bypassFindings = assessBrightDays(comparisons, measureStringVoltage);
    return [
      toResult('stringFail', failFindings, 1),
      toResult(
        'stringLow',
        omitExplainedOpenings(lowFindings, bypassFindings),
        2,
      ),
      toResult('bypass', bypassFindings, 2),
    ];
  });
};
