import 'moment/locale/de.js';

import { weakMapMemoize } from '@reduxjs/toolkit';
import moment from 'moment';

import type { IsoDate, IsoMonth } from '@sonnensoll/core/calendar';
import { GERMAN_TIME_ZONE, getUtcOffsetMs } from '@sonnensoll/core/calendar';

const NO_BREAK_SPACE = '\u00a0';
/** Shown instead of a figure that is not known. */
export const UNKNOWN_VALUE = '–';

export interface Formatter {
  formatNumber: (
    value: number,
    maxDecimals?: number,
    minDecimals?: number,
  ) => string;
  formatQuantity: (value: number, unit: string, maxDecimals?: number) => string;
  /** Whole kWh, with one decimal below 100. */
  formatKwh: (kwh: number) => string;
  formatKwp: (kwp: number) => string;
  /** W below 1 kW, otherwise kW. */
  formatPower: (powerW: number) => string;
  formatEur: (eur: number, decimals?: number) => string;
  formatPercent: (percent: number, maxDecimals?: number) => string;
  /** Text for an input field that `parseDecimal` reads back unambiguously. */
  formatInput: (value: number | null | undefined) => string;
  formatDate: (date: IsoDate) => string;
  formatShortDate: (date: IsoDate) => string;
  /** Text for a date field that `parseTypedDate` reads back. */
  formatDateInput: (date: IsoDate | undefined) => string;
  formatMonth: (
    month: IsoMonth,
    pattern?: 'MMMM YYYY' | 'MMMM' | 'MMM',
  ) => string;
  formatTime: (timestampMs: number) => string;
  formatDateTime: (timestampMs: number) => string;
}

const GERMAN = {
  locale: 'de-DE',
  date: 'D.\u00a0MMMM YYYY',
  shortDate: 'ddd, D.\u00a0MMM',
};
const ENGLISH = {
  locale: 'en-GB',
  date: 'D MMMM YYYY',
  shortDate: 'ddd D MMM',
};

/** Returns the formatter for "de" or "en". Times are German local times. */
export const getFormatter = weakMapMemoize((language: string): Formatter => {
  const isGerman = language === 'de';
  const conventions = isGerman ? GERMAN : ENGLISH;
  // Constructing an Intl.NumberFormat is slow on Hermes.
  const getNumberFormat = weakMapMemoize(
    (maximumFractionDigits: number, minimumFractionDigits: number) =>
      new Intl.NumberFormat(conventions.locale, {
        maximumFractionDigits,
        minimumFractionDigits,
      }),
  );
  const formatNumber: Formatter['formatNumber'] = (
    value,
    maxDecimals = 0,
    minDecimals = 0,
  ) => {
    const digits = getNumberFormat(maxDecimals, minDecimals).format(
      Math.abs(value),
    );
    return value < 0 && /[1-9]/.test(digits) ? `−${digits}` : digits;
  };
  const formatQuantity: Formatter['formatQuantity'] = (
    value,
    unit,
    maxDecimals,
  ) => formatNumber(value, maxDecimals) + NO_BREAK_SPACE + unit;
  const formatMoment = (value: string | number, pattern: string): string =>
    moment.utc(new Date(value)).locale(language).format(pattern);
  const formatTimestamp = (timestampMs: number, pattern: string): string =>
    formatMoment(
      timestampMs + getUtcOffsetMs(timestampMs, GERMAN_TIME_ZONE),
      pattern,
    );

  return {
    formatNumber,
    formatQuantity,
    formatKwh: kwh => formatQuantity(kwh, 'kWh', Math.abs(kwh) < 100 ? 1 : 0),
    formatKwp: kwp => formatQuantity(kwp, 'kWp', 2),
    formatPower: powerW =>
      Math.abs(powerW) < 1000
        ? formatQuantity(powerW, 'W')
        : formatQuantity(powerW / 1000, 'kW', 1),
    formatEur: (eur, decimals = 2) => {
      const amount = formatNumber(eur, decimals, decimals);
      return isGerman
        ? `${amount}${NO_BREAK_SPACE}€`
        : amount.replace(/\d/, '€$&');
    },
    formatPercent: (percent, maxDecimals) =>
      isGerman
        ? formatQuantity(percent, '%', maxDecimals)
        : `${formatNumber(percent, maxDecimals)}%`,
    formatInput: value => {
      if (value === null || value === undefined) {
        return '';
      }
      // Exactly three decimals could be read as a group of thousands.
      const text = String(Number(value.toFixed(5))).replace(
        /^[1-9]\d{0,2}\.\d{3}$/,
        '$&0',
      );
      return isGerman ? text.replace('.', ',') : text;
    },
    formatDate: date => formatMoment(date, conventions.date),
    formatShortDate: date => formatMoment(date, conventions.shortDate),
    formatDateInput: date => (date ? formatMoment(date, 'DD.MM.YYYY') : ''),
    formatMonth: weakMapMemoize<Formatter['formatMonth']>(
      (month, pattern = 'MMMM YYYY') => formatMoment(`${month}-01`, pattern),
    ),
    formatTime: timestampMs => formatTimestamp(timestampMs, 'HH:mm'),
    formatDateTime: timestampMs =>
      formatTimestamp(timestampMs, `${conventions.date}, HH:mm`),
  };
});
