const DECIMAL_PATTERN = /^-?(\d+\.?\d*|\.\d+)$/;

/** Splits a line of a DWD table, which pads its fields and never quotes them. */
export const splitFields = (line: string): string[] =>
  line.split(';').map(field => field.trim());

/** Unlike `Number`, rejects an empty field instead of returning 0. */
export const parseDecimal = (
  field: string | undefined,
  fieldName: string,
): number => {
  if (field === undefined || !DECIMAL_PATTERN.test(field)) {
    throw new Error(
      `${fieldName} is "${field?.slice(0, 20) ?? ''}", expected a number`,
    );
  }
  return Number(field);
};
