import type { MonthComparison } from './monthSummary';

export interface WaterfallStep {
  kind:
    'typical' | 'weather' | 'powerLimit' | 'expected' | 'deviation' | 'actual';
  /** A total starts at zero; a change starts where the previous step ended. */
  isTotal: boolean;
  startKwh: number;
  endKwh: number;
}

/**
 * Lists the steps from a typical month to the actual yield. The levels are
 * rounded with `roundKwh` first, so that the displayed numbers add up.
 */
export const listWaterfallSteps = (
  comparison: MonthComparison,
  roundKwh: (kwh: number) => number,
): WaterfallStep[] => {
  const typicalKwh = roundKwh(comparison.typicalKwh);
  const unclippedKwh = roundKwh(comparison.expectedKwh + comparison.clippedKwh);
  const expectedKwh = roundKwh(comparison.expectedKwh);
  const actualKwh = roundKwh(comparison.actualKwh);
  const steps: WaterfallStep[] = [
    { kind: 'typical', isTotal: true, startKwh: 0, endKwh: typicalKwh },
    {
      kind: 'weather',
      isTotal: false,
      startKwh: typicalKwh,
      endKwh: unclippedKwh,
    },
    {
      kind: 'powerLimit',
      isTotal: false,
      startKwh: unclippedKwh,
      endKwh: expectedKwh,
    },
    { kind: 'expected', isTotal: true, startKwh: 0, endKwh: expectedKwh },
    {
      kind: 'deviation',
      isTotal: false,
      startKwh: expectedKwh,
      endKwh: actualKwh,
    },
    { kind: 'actual', isTotal: true, startKwh: 0, endKwh: actualKwh },
  ];
  return steps.filter(
    ({ kind }) => kind !== 'powerLimit' || unclippedKwh !== expectedKwh,
  );
};
