import { weakMapMemoize } from '@reduxjs/toolkit';

import type { InverterData } from '@sonnensoll/core/alerts';
import type { DaySamples } from '@sonnensoll/core/inverter';
import type { PvSystem } from '@sonnensoll/core/system';

import type { Series } from '@/storage/Series';
import { faceDaySeries } from '@/storage/series/faceDays';
import { inverterSampleSeries } from '@/storage/series/inverterSamples';
import type { ReadSeries } from '@/storage/SeriesStore';
import { getFaceKey } from '@/utils/getFaceKey';

import { isInverterSystem } from './inverterState';
import { listMonitoredStrings } from './monitoredStrings';

const listSamples = weakMapMemoize((series: Series<DaySamples>): DaySamples => {
  const days = series.listEntries().map(([, day]) => day);
  return {
    stringSamples: days.flatMap(day => day.stringSamples),
    batterySamples: days.flatMap(day => day.batterySamples),
    contactAttempts: days.flatMap(day => day.contactAttempts),
  };
});

/** Returns the inverter's input to the alert rules; undefined with manual entry. */
export const getInverterAlertData = (
  readSeries: ReadSeries,
  system: PvSystem,
): InverterData | undefined => {
  if (!isInverterSystem(system)) {
    return undefined;
  }
  return {
    ...listSamples(readSeries(inverterSampleSeries, system.id)),
    strings: listMonitoredStrings(system),
    getFaceHours: (roofFaceId, date) => {
      const face = system.faces.find(({ id }) => id === roofFaceId);
      const faceDay =
        face && readSeries(faceDaySeries, getFaceKey(system, face)).get(date);
      return faceDay?.hours?.expectedKwhPerKwp;
    },
  };
};
