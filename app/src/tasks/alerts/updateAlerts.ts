import { shallowEqual } from 'react-redux';

import type { Alert } from '@sonnensoll/core/alerts';
import { evaluateAlerts } from '@sonnensoll/core/alerts';
import type { IsoDate } from '@sonnensoll/core/calendar';
import { GERMAN_TIME_ZONE } from '@sonnensoll/core/calendar';
import { groupBy } from '@sonnensoll/core/collections';
import type { PvSystem } from '@sonnensoll/core/system';

import { listAlerts } from '@/selectors/alerts';
import { getDayRecord } from '@/selectors/dayRecords';
import { getInverterAlertData } from '@/selectors/inverterAlertData';
import { selectToday } from '@/selectors/state';
import { getSystemHistory } from '@/selectors/systemHistory';
import { alertSeries } from '@/storage/series/alerts';
import { inverterSampleSeries } from '@/storage/series/inverterSamples';
import type { ReadSeries, SeriesStore } from '@/storage/SeriesStore';
import type { Task } from '@/store';

const evaluatedInputsBySystem = new WeakMap<PvSystem, unknown[]>();

/** Each of these values keeps its identity until its data changes. */
const listRuleInputs = (
  readSeries: ReadSeries,
  system: PvSystem,
  today: IsoDate,
): unknown[] => [
  today,
  getSystemHistory(readSeries, system),
  readSeries(inverterSampleSeries, system.id),
  readSeries(alertSeries, system.id),
];

const storeAlerts = (
  series: SeriesStore,
  systemId: string,
  alerts: Alert[],
): void => {
  const storageDatesById = new Map(
    series
      .read(alertSeries, systemId)
      .listEntries()
      .flatMap(([date, stored]) => stored.map(({ id }) => [id, date] as const)),
  );
  const alertsByDate = groupBy(
    alerts,
    ({ id, startDate }) => storageDatesById.get(id) ?? startDate,
  );
  series.write(alertSeries, systemId, alertsByDate);
};

/** Runs the rules, unless their input is unchanged. Throws if storage is full. */
export const updateAlerts =
  (system: PvSystem): Task<void> =>
  (_dispatch, getState, { series }) => {
    const readSeries = series.getSnapshot();
    const today = selectToday(getState());
    const inputs = listRuleInputs(readSeries, system, today);
    if (shallowEqual(inputs, evaluatedInputsBySystem.get(system))) {
      return;
    }
    const history = getSystemHistory(readSeries, system);
    const inverter = getInverterAlertData(readSeries, system);
    const storedAlerts = listAlerts(readSeries, system.id);
    // Spans alone open no alert, so their year need not be spread.
    if (!history.hasRecordedDays && !inverter && storedAlerts.length === 0) {
      return;
    }
    const alerts = evaluateAlerts({
      systemId: system.id,
      coordinates: system,
      timeZone: GERMAN_TIME_ZONE,
      today,
      getDay: date => getDayRecord(history, date),
      inverter,
      storedAlerts,
    });
    storeAlerts(series, system.id, alerts);
    evaluatedInputsBySystem.set(
      system,
      listRuleInputs(series.getSnapshot(), system, today),
    );
  };
