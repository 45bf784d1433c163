import type { CounterSegment } from './counterSegments';

// What a hybrid may exceed the expectation by before its purchases are suspected.
const GRID_CHARGE_MARGIN_SHARE = 0.3;
const GRID_CHARGE_MARGIN_KWH_PER_KWP = 0.25;

/**
 * An AC counter behind a battery cannot tell purchased energy from yield. Returns
 * the clear excess over `expectedKwh` that the segment's purchases can explain.
 * Local sunshine causes such an excess too, so it needs a night charge as evidence.
 */
export const estimateGridChargeKwh = (
  { kwh, storedKwh, start, end, isNearNightCharge }: CounterSegment,
  expectedKwh: number,
  kwp: number,
): number => {
  if (!isNearNightCharge || storedKwh === null) {
    return 0;
  }
  const maxChargeKwh =
    start.gridImportKwh === null || end.gridImportKwh === null
      ? storedKwh
      : end.gridImportKwh - start.gridImportKwh;
  const chargeKwh = Math.min(maxChargeKwh, kwh - expectedKwh);
  const marginKwh =
    GRID_CHARGE_MARGIN_SHARE * expectedKwh +
    GRID_CHARGE_MARGIN_KWH_PER_KWP * kwp;
  return chargeKwh > marginKwh ? chargeKwh : 0;
};
