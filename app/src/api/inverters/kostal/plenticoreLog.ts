import { addDays, MS_PER_HOUR, MS_PER_MINUTE } from '@sonnensoll/core/calendar';

import type { DriverContext, LogReader } from '@/api/inverters/driver';
import { createJsonPost, LOG_LIMITS } from '@/api/inverters/http';
import { listLoggedDays } from '@/api/inverters/logDays';
import {
  clampToNonNegative,
  isPositive,
  multiplyValues,
  negateValue,
  subtractValues,
  sumAll,
  sumKnown,
  WH_PER_KWH,
} from '@/api/inverters/nullableMath';
import type { LogEntries, LogInterval } from '@/api/inverters/readings';
import { createDcInput } from '@/api/inverters/readings';
import { assertSuccess } from '@/api/inverters/replies';

import { listPvInputNumbers } from './dcInputs';
import type { LogRow } from './logFile';
import { parseLogFile } from './logFile';
import { runInSession } from './plenticoreSession';

const DEFAULT_INTERVAL_MS = 5 * MS_PER_MINUTE;
const MAX_INTERVAL_MS = 20 * MS_PER_MINUTE;

interface Equipment {
  hasBattery: boolean;
  hasMeter: boolean;
}

/** Export is not logged, so all discharge is taken to supply the house. */
const estimateSelfUseW = (
  acW: number | null,
  houseFromPvW: number | null,
  batteryW: number | null,
): number | null => {
  if (batteryW === null || batteryW <= 0) {
    return houseFromPvW;
  }
  return acW === null || houseFromPvW === null
    ? acW
    : Math.min(acW, houseFromPvW + batteryW);
};

/** The log has powers only. Each row stands for the time since the last one. */
const toInterval = (
  { timestampMs, getValue }: LogRow,
  durationMs: number,
  { hasBattery, hasMeter }: Equipment,
): LogInterval => {
  const toKwh = (powerW: number | null): number | null =>
    multiplyValues(
      clampToNonNegative(powerW),
      durationMs / MS_PER_HOUR / WH_PER_KWH,
    );

  const dcInputs = listPvInputNumbers(hasBattery).map(inputNumber =>
    createDcInput('1', inputNumber, {
      powerW: getValue(`DC${inputNumber} P`),
      voltageV: getValue(`DC${inputNumber} U`),
    }),
  );
  const pvW = sumKnown(dcInputs.map(({ powerW }) => powerW));
  const acW = sumKnown(['AC1 P', 'AC2 P', 'AC3 P'].map(getValue));
  const batteryW = hasBattery ? getValue('DC3 P') : null;
  const importW = hasMeter ? getValue('HC3 P') : null;
  const selfUseW = estimateSelfUseW(acW, getValue('HC2 P'), batteryW);

  return {
    startMs: timestampMs - durationMs,
    endMs: timestampMs,
    yieldKwh: toKwh(hasBattery ? pvW : acW),
    gridImportKwh: toKwh(importW),
    gridExportKwh: hasMeter ? toKwh(subtractValues(acW, selfUseW)) : null,
    houseKwh: toKwh(sumAll([importW, selfUseW])),
    batteryChargeKwh: toKwh(negateValue(batteryW)),
    batteryDischargeKwh: toKwh(batteryW),
    socPct: hasBattery ? getValue('SOC H') : null,
    dcInputs,
  };
};

const toEntries = (allRows: LogRow[]): LogEntries => {
  // Event rows have a time but no measurement.
  const rows = allRows.filter(({ getValue }) =>
    ['DC1 P', 'AC1 P', 'HC3 P'].some(column => getValue(column) !== null),
  );
  const equipment: Equipment = {
    hasBattery: rows.some(({ getValue }) => isPositive(getValue('SOC H'))),
    hasMeter: rows.some(({ getValue }) =>
      isPositive(sumAll([getValue('HC2 P'), getValue('HC3 P')])),
    ),
  };
  const intervals = rows.flatMap((row, index) => {
    const elapsedMs = row.timestampMs - (rows[index - 1]?.timestampMs ?? 0);
    const durationMs =
      elapsedMs > MAX_INTERVAL_MS ? DEFAULT_INTERVAL_MS : elapsedMs;
    return durationMs > 0 ? toInterval(row, durationMs, equipment) : [];
  });
  return {
    yieldKind: equipment.hasBattery ? 'pv' : 'ac',
    days: listLoggedDays(intervals),
    intervals,
  };
};

export const createPlenticoreLogReader = (
  context: DriverContext,
): LogReader => ({
  pageDayCount: { day: 14, interval: 14 },
  readRange: ({ from, to }) =>
    runInSession(context, async sendInSession => {
      const requestedAtMs = context.now();
      // The row that closes a day is the first one of the next day.
      const request = createJsonPost('/api/v1/logdata/download', {
        begin: from,
        end: addDays(to, 1),
      });
      const reply = await sendInSession({ ...request, limits: LOG_LIMITS });
      assertSuccess(reply);
      return toEntries(parseLogFile(reply.text, requestedAtMs));
    }),
});
