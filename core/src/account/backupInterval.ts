import { MS_PER_DAY, MS_PER_MINUTE } from '../calendar';

const UPLOAD_BUDGET_BYTES_PER_DAY = 5_000_000;

/**
 * The minimum time between automatic uploads. Inverter data changes every few
 * seconds, so the interval grows with the backup's size.
 */
export const getBackupIntervalMs = (sizeBytes: number): number =>
  Math.max(
    MS_PER_MINUTE,
    Math.min(1, sizeBytes / UPLOAD_BUDGET_BYTES_PER_DAY) * MS_PER_DAY,
  );
