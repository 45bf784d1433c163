import type { TFunction } from 'i18next';

import type { Formatter } from '@/utils/getFormatter';

import type { ReportData } from './collectReportData';

/** What each section of the report is rendered from. */
export interface ReportContext extends ReportData {
  t: TFunction;
  formatter: Formatter;
}
