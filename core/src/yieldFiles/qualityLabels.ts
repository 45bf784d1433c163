import type { YieldQuality } from '../yields';

export type ExportLanguage = 'de' | 'en';

/** Part of the export's format: changing a label breaks older files. */
export const QUALITY_LABELS: Record<
  ExportLanguage,
  Record<YieldQuality, string>
> = {
  de: {
    measured: 'gemessen',
    estimated: 'geschätzt',
    spread: 'verteilt',
    provisional: 'vorläufig',
  },
  en: {
    measured: 'measured',
    estimated: 'estimated',
    spread: 'spread',
    provisional: 'provisional',
  },
};

// Prefixes, because a spreadsheet may save the umlauts in another encoding.
const QUALITY_PATTERNS: [YieldQuality, RegExp][] = [
  ['estimated', /^(gesch|estimated)/i],
  ['spread', /^(verteilt|spread)/i],
  ['provisional', /^(vorl|provisional)/i],
];

export const parseQualityLabel = (label: string): YieldQuality =>
  QUALITY_PATTERNS.find(([, pattern]) => pattern.test(label))?.[0] ??
  'measured';
