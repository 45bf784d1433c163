import { z } from 'zod';

import type { IsoDate } from '@sonnensoll/core/calendar';
import { parseDecimal, parseTypedDate } from '@sonnensoll/core/input';

import { i18n } from '@/translations/i18n';

import { getFormatter } from './getFormatter';

export const EARLIEST_DATE = '1990-01-01';

export interface DecimalRules {
  min: number;
  max: number;
  unit: string;
}

/** Turns the text of a number field into a number, or into a translated error. */
export const createDecimalSchema = ({
  min,
  max,
  unit,
}: DecimalRules): z.ZodType<number, string> =>
  z.string().transform((text, context) => {
    const result = parseDecimal(text, { unit, max });
    if ('error' in result) {
      context.addIssue(
        i18n.t(`common.fieldErrors.${result.error}`, {
          digits: text.replace(/\D/g, ''),
        }),
      );
      return z.NEVER;
    }
    if (result.value < min || result.value > max) {
      const { formatNumber, formatQuantity } = getFormatter(i18n.language);
      context.addIssue(
        i18n.t('common.fieldErrors.outOfRange', {
          min: formatNumber(min, 2),
          max: formatQuantity(max, unit, 2),
        }),
      );
      return z.NEVER;
    }
    return result.value;
  });

export const dateFieldSchema: z.ZodType<IsoDate, string> = z
  .string()
  .transform((text, context) => {
    const date = parseTypedDate(text);
    if (date === undefined || date < EARLIEST_DATE) {
      context.addIssue(i18n.t('common.fieldErrors.invalidDate'));
      return z.NEVER;
    }
    return date;
  });

/** Lets a field stay empty, which gives undefined. */
export const allowEmpty = <Value>(
  schema: z.ZodType<Value, string>,
): z.ZodType<Value | undefined, string> =>
  z
    .string()
    .transform(text => (text.trim() === '' ? undefined : text))
    .pipe(schema.optional());
