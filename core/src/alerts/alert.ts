import { z } from 'zod';

import type { IsoDate } from '../calendar';
import { sumBy } from '../math';
import type { PriceSchedule } from '../prices';
import { getPriceEurPerKwh } from '../prices';

export const ALERT_TYPES = [
  'underperform',
  'stringFail',
  'stringLow',
  'bypass',
  'batteryToGrid',
  'noContact',
] as const;

export type AlertType = (typeof ALERT_TYPES)[number];

const alertDaySchema = z.object({
  date: z.iso.date(),
  state: z.enum(['faulty', 'normal', 'inconclusive']),
  /** Actual ÷ expected energy, power or voltage; null if not measured. */
  ratio: z.number().nullable(),
  missingKwh: z.number().nonnegative(),
});

export type AlertDay = z.infer<typeof alertDaySchema>;

export const alertSchema = z.object({
  /** Stays the same when late or corrected data shifts the outage. */
  id: z.string(),
  systemId: z.string(),
  type: z.enum(ALERT_TYPES),
  /** Set for `stringFail`, `stringLow` and `bypass`. */
  stringId: z.string().optional(),
  /**
   * `withdrawn`: the evidence was corrected or excused. The alert stays stored,
   * so that it is not notified again if the evidence returns.
   */
  status: z.enum(['open', 'closed', 'withdrawn']),
  /** The first faulty day. */
  startDate: z.iso.date(),
  /** The day whose data met the rule, whenever that data arrived. */
  openedDate: z.iso.date(),
  /** The day that closed the alert, or else its latest conclusive day. */
  endDate: z.iso.date(),
  days: z.array(alertDaySchema),
  missingKwh: z.number().nonnegative(),
  /** For `noContact`: only the subnet suggests that the phone was at home. */
  isHomeAssumed: z.boolean().optional(),
});

export type Alert = z.infer<typeof alertSchema>;

/** The ids of all alerts of one rule start with it. */
export const getAlertIdPrefix = (
  systemId: string,
  type: AlertType,
  stringId?: string,
): string => [systemId, type, stringId].filter(Boolean).join(':');

export const listCountedDays = (alert: Alert): AlertDay[] =>
  alert.days.filter(day => day.state === 'faulty');

export const hasCountedDayAfter = (alert: Alert, date: IsoDate): boolean =>
  listCountedDays(alert).some(day => day.date > date);

/** False if either alert is withdrawn. */
export const hasCountedDayDuring = (alert: Alert, other: Alert): boolean =>
  alert.status !== 'withdrawn' &&
  other.status !== 'withdrawn' &&
  listCountedDays(alert).some(
    ({ date }) =>
      date >= other.startDate &&
      (other.status === 'open' || date <= other.endDate),
  );

/** Values each day's missing energy at that day's price. */
export const computeMissingEur = (
  alert: Alert,
  prices: PriceSchedule,
): number =>
  sumBy(
    alert.days,
    day => day.missingKwh * getPriceEurPerKwh(prices, day.date),
  );
