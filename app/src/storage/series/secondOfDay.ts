import type { IsoDate } from '@sonnensoll/core/calendar';
import {
  GERMAN_TIME_ZONE,
  getDayStartMs,
  getLocalDate,
} from '@sonnensoll/core/calendar';

const MS_PER_SECOND = 1000;

/** Rows hold times as seconds after the local midnight of their date. */
export const toSecondOfDay = (timestampMs: number): number => {
  const date = getLocalDate(timestampMs, GERMAN_TIME_ZONE);
  return (timestampMs - getDayStartMs(date, GERMAN_TIME_ZONE)) / MS_PER_SECOND;
};

export const fromSecondOfDay = (second: number, date: IsoDate): number =>
  getDayStartMs(date, GERMAN_TIME_ZONE) + second * MS_PER_SECOND;

export const truncateToSecond = (timestampMs: number): number =>
  timestampMs - (timestampMs % MS_PER_SECOND);
