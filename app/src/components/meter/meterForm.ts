import { z } from 'zod';

import type { MeterReading, MeterReadingProblem } from '@sonnensoll/core/meter';
import { MAX_COUNTER_KWH } from '@sonnensoll/core/meter';

import { i18n } from '@/translations/i18n';
import {
  allowEmpty,
  createDecimalSchema,
  dateFieldSchema,
} from '@/utils/fieldSchemas';
import type { Formatter } from '@/utils/getFormatter';

const counterSchema = createDecimalSchema({
  min: 0,
  max: MAX_COUNTER_KWH,
  unit: 'kWh',
});

export const meterFormSchema = z
  .object({
    date: dateFieldSchema,
    counterKwh: counterSchema,
    isExchange: z.boolean(),
    oldCounterKwh: allowEmpty(counterSchema),
  })
  .transform(
    ({ date, counterKwh, isExchange, oldCounterKwh = null }): MeterReading =>
      isExchange
        ? { date, counterKwh, exchange: { oldCounterKwh } }
        : { date, counterKwh },
  );

export type MeterFormValues = z.input<typeof meterFormSchema>;

export const describeProblem = (
  problem: MeterReadingProblem,
  { formatDate, formatQuantity }: Formatter,
): string => {
  if (!('neighbour' in problem)) {
    return i18n.t(`meter.problems.${problem.type}`);
  }
  const { type, neighbour, energyKwh } = problem;
  const oldCounterKwh =
    type === 'aboveNext' ? neighbour.exchange?.oldCounterKwh : undefined;
  return i18n.t(`meter.problems.${type}`, {
    date: formatDate(neighbour.date),
    counter: formatQuantity(oldCounterKwh ?? neighbour.counterKwh, 'kWh', 3),
    energy: formatQuantity(energyKwh, 'kWh'),
  });
};

export const getProblemField = (
  problem: MeterReadingProblem,
  reading: MeterReading,
): keyof MeterFormValues => {
  if (!('neighbour' in problem)) {
    return 'date';
  }
  return reading.exchange && problem.neighbour.date < reading.date
    ? 'oldCounterKwh'
    : 'counterKwh';
};
