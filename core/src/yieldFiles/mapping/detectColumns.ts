import { sumBy } from '../../math';
import type { DateOrder } from '../cells/dates';
import { hasQualifier, hasTrait, normalizeHeading } from '../cells/headings';
import { preferMatching } from '../collections';
import type { YieldColumn } from '../openYieldFile';
import type { MappingQuestion } from '../questions';
import { listValueKinds } from './detectKind';
import type { ValueKind } from './yieldMapping';

/** A counter has no value for its first period, and power is the least exact. */
const KIND_PRECEDENCE: ValueKind[] = [
  'energy',
  'dayCounter',
  'counter',
  'power',
];

/** The DC and the AC side of one system differ by less than this share. */
const MAX_CONVERSION_LOSS = 0.15;
const MAX_ROUNDING_ERROR = 0.005;

const sumProbes = ({ probes, series }: YieldColumn): number =>
  series.sign * sumBy(probes, ({ values }) => values['.']);

const isClose = (a: number, b: number, tolerance: number): boolean =>
  Math.abs(a - b) <= tolerance * Math.max(a, b);

const findHeadingNumber = ({ series }: YieldColumn): string | undefined =>
  /[a-z] ?(\d)\b/i.exec(series.heading)?.[1];

/** Beside "Ertrag 2" alone, "Ertrag" may be the first part instead of the total. */
const isComponent = (column: YieldColumn, columns: YieldColumn[]): boolean =>
  hasTrait(column.label, 'component') ||
  (findHeadingNumber(column) !== undefined &&
    columns.map(findHeadingNumber).includes('1'));

/** Such as "Inverter 1 (kWh)" and "Inverter 2 (kWh)". */
const areNumberedComponents = (columns: YieldColumn[]): boolean =>
  columns.every(({ label }) => hasTrait(label, 'component')) &&
  new Set(columns.map(({ label }) => label)).size === columns.length &&
  new Set(columns.map(({ label }) => normalizeHeading(label))).size === 1;

const listCandidates = (
  columns: YieldColumn[],
  dateOrder: DateOrder,
): YieldColumn[] => {
  const generation = columns.filter(({ role }) => role === 'generation');
  const named =
    generation.length > 0
      ? generation
      : columns.filter(({ role }) => role === 'generic');
  const withUnit = preferMatching(named, ({ unit }) => unit !== undefined);
  if (
    withUnit.length < 2 ||
    withUnit.some(({ series }) => series.heading === '')
  ) {
    return withUnit;
  }
  const totals = preferMatching(
    withUnit,
    column => !isComponent(column, withUnit),
  );
  const ranks = totals.map(({ series, unit = 'kWh' }) => {
    const kinds = listValueKinds(series, {
      dateOrder,
      unit,
      decimalMark: '.',
      rowPeriod: 'day',
    });
    return Math.max(...kinds.map(kind => KIND_PRECEDENCE.indexOf(kind)));
  });
  return totals.filter((_, index) => ranks[index] === Math.min(...ranks));
};

/** Returns the columns whose sum is the yield, or none if that is ambiguous. */
export const detectColumns = (
  columns: YieldColumn[],
  dateOrder: DateOrder,
): YieldColumn[] => {
  const candidates = listCandidates(columns, dateOrder);
  if (candidates.length < 2 || areNumberedComponents(candidates)) {
    return candidates;
  }
  const sums = candidates.map(sumProbes);
  const isCopyOfAll = (column: YieldColumn): boolean =>
    sums.every(sum => sum === sumProbes(column));
  const isSumOfOthers = (column: YieldColumn): boolean =>
    candidates.length > 2 &&
    isClose(
      2 * sumProbes(column),
      sumBy(candidates, sumProbes),
      MAX_ROUNDING_ERROR,
    );
  const photovoltaic = candidates.filter(({ label }) =>
    hasTrait(label, 'photovoltaic'),
  );
  const isSameEnergy = (column: YieldColumn): boolean =>
    photovoltaic.length === 1 &&
    !candidates.some(({ label }) => hasQualifier(label)) &&
    sums.every(sum => isClose(sum, sumProbes(column), MAX_CONVERSION_LOSS));

  const column =
    photovoltaic.find(isSameEnergy) ??
    candidates.find(isCopyOfAll) ??
    candidates.find(isSumOfOthers);
  return column ? [column] : [];
};

export const createColumnQuestion = (
  columns: YieldColumn[],
): MappingQuestion => {
  const feedIn = columns.filter(({ role }) => role === 'feedIn');
  const isCandidate = ({ role }: YieldColumn): boolean =>
    role === 'generation' || role === 'generic';
  const getLabel = ({ label, sampleValues }: YieldColumn): string =>
    label || sampleValues.join('; ');
  return feedIn.length > 0 && !columns.some(isCandidate)
    ? { code: 'onlyFeedIn', labels: feedIn.map(getLabel) }
    : {
        code: 'column',
        labels: preferMatching(columns, isCandidate).map(getLabel),
      };
};
