import type { Sample, SampleResult, SkippedRow } from './readSamples';

/** Counts an exact repetition once, and drops a time with differing values. */
export const removeDuplicates = (
  samples: Sample[],
  getKey: (sample: Sample) => unknown,
): SampleResult => {
  const distinct: Sample[] = [];
  const conflicting = new Set<Sample>();
  const skippedRows: SkippedRow[] = [];
  samples.forEach(sample => {
    const previous = distinct.at(-1);
    if (!previous || getKey(previous) !== getKey(sample)) {
      distinct.push(sample);
      return;
    }
    const reason =
      previous.value === sample.value ? 'duplicate' : 'conflicting';
    skippedRows.push({
      reason,
      rowNumber: sample.row.rowNumber,
      text: sample.row.date.text,
    });
    if (reason === 'conflicting') {
      conflicting.add(previous);
    }
  });
  return {
    samples: distinct.filter(sample => !conflicting.has(sample)),
    skippedRows,
  };
};
