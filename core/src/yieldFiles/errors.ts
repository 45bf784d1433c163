export type YieldFileProblem =
  | { code: 'fileTooLarge'; maxMegabytes: number }
  | { code: 'selectionTooLarge'; maxMegabytes: number }
  | { code: 'unpackedTooLarge'; maxMegabytes: number }
  | { code: 'tooManyRows'; maxRowCount: number }
  | { code: 'tooManyCells'; maxCellCount: number }
  | { code: 'tooManyColumns'; maxColumnCount: number }
  | { code: 'unsupportedFormat' }
  | { code: 'unreadableWorkbook' }
  | { code: 'unbalancedQuote'; rowNumber: number }
  | { code: 'noDatedValues' };

const formatProblem = (problem: YieldFileProblem): string => {
  switch (problem.code) {
    case 'fileTooLarge':
      return `The file is larger than ${problem.maxMegabytes} MB. Export a shorter period.`;
    case 'selectionTooLarge':
      return `The files together are larger than ${problem.maxMegabytes} MB. Import this one separately.`;
    case 'unpackedTooLarge':
      return `The workbook unpacks to more than ${problem.maxMegabytes} MB. Export a shorter period or save it as CSV.`;
    case 'tooManyRows':
      return `The file has more than ${problem.maxRowCount} rows. Export a shorter period.`;
    case 'tooManyCells':
      return `The file has more than ${problem.maxCellCount} cells. Export fewer columns or a shorter period.`;
    case 'tooManyColumns':
      return `The file has more than ${problem.maxColumnCount} columns. Export fewer columns.`;
    case 'unsupportedFormat':
      return 'This is not a CSV, Excel or Solar-Log file. Save it as CSV (UTF-8) or XLSX.';
    case 'unreadableWorkbook':
      return 'The file is damaged, protected by a password, or an archive instead of a workbook. Unpack it or save it again.';
    case 'unbalancedQuote':
      return `Row ${problem.rowNumber} has a quotation mark that is not closed at the end of its cell.`;
    case 'noDatedValues':
      return 'The file has no rows with both a date (including the year) and a number.';
  }
};

/** The app translates `problem`; `message` is its English text. */
export class YieldFileError extends Error {
  readonly problem: YieldFileProblem;

  constructor(problem: YieldFileProblem, options?: ErrorOptions) {
    super(formatProblem(problem), options);
    this.name = 'YieldFileError';
    this.problem = problem;
  }
}
