import { openYieldFile } from './openYieldFile';
import type { PreviewOptions, YieldPreview } from './previewYieldImport';
import { previewYieldImport } from './previewYieldImport';

type Content = string | string[] | Uint8Array;
type Options = PreviewOptions & { fileName?: string };

/** `content` is bytes, text or lines of text. */
export const previewContent = async (
  content: Content,
  options: Options = {},
): Promise<YieldPreview> => {
  const bytes =
    content instanceof Uint8Array
      ? content
      : new TextEncoder().encode([content].flat().join('\n'));
  return previewYieldImport(await openYieldFile(bytes, options), options);
};

/** Returns kWh by date, and by "from/to" for spans. Throws on a question. */
export const importKwh = async (
  content: Content,
  options?: Options,
): Promise<Record<string, number>> => {
  const { questions, yields } = await previewContent(content, options);
  if (!yields || questions.length > 0) {
    throw new Error(`Unexpected questions: ${JSON.stringify(questions)}`);
  }
  return Object.fromEntries([
    ...yields.days.map(({ date, kwh }) => [date, kwh] as const),
    ...yields.spans.map(({ from, to, kwh }) => [`${from}/${to}`, kwh] as const),
  ]);
};

/** Returns a line for each hour of `date` for which `getValue` has a value. */
export const createHourlyLines = (
  date: string,
  getValue: (hour: number) => number | undefined,
): string[] =>
  Array.from({ length: 24 }, (_, hour) => hour).flatMap(hour => {
    const value = getValue(hour);
    return value === undefined ? [] : `${date} ${hour}:00;${value}`;
  });

/** Returns a line for each of `values`, from 1 June 2024 on. */
export const createDailyLines = (values: (number | string)[]): string[] =>
  values.map((value, index) => `${index + 1}.6.2024;${value}`);
