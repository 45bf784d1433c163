import { i18n } from '@/translations/i18n';
import { getFormatter } from '@/utils/getFormatter';
import { joinSystemNames } from '@/utils/joinSystemNames';

import type { ReportData } from './collectReportData';
import { html } from './html';
import { renderAgeing } from './renderAgeing';
import { renderAlerts } from './renderAlerts';
import { renderAppendix } from './renderAppendix';
import { renderBars } from './renderBars';
import { renderMonthTable } from './renderMonthTable';
import { renderSystemRatios } from './renderSystemRatios';
import { renderSystems } from './renderSystems';
import { renderBalance, renderKeyFigures } from './renderTotals';
import type { ReportContext } from './reportContext';
import { REPORT_STYLE } from './reportStyle';

/** Returns a self-contained HTML document, which loads and runs nothing. */
export const renderReport = (data: ReportData, language: string): string => {
  const t = i18n.getFixedT(language);
  const formatter = getFormatter(language);
  const context: ReportContext = { ...data, t, formatter };
  const title = t('report.title', { year: data.year });
  return html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <meta
          http-equiv="Content-Security-Policy"
          content="default-src 'none'; style-src 'unsafe-inline'"
        />
        <title>${title}</title>
        ${REPORT_STYLE}
      </head>
      <body>
        <header>
          <div class="brand">
            <strong>${t('common.appName')}</strong>
            <div class="note">
              ${t('report.createdOn', { date: formatter.formatDate(data.createdOn) })}
            </div>
          </div>
          <h1>${title}</h1>
          <div class="subject">${joinSystemNames(data.systems)}</div>
        </header>
        ${[
          renderKeyFigures(context),
          renderSystems(context),
          renderBars(context),
          renderMonthTable(context),
          renderSystemRatios(context),
          renderBalance(context),
          renderAlerts(context),
          renderAgeing(context),
          renderAppendix(context),
        ]}
      </body>
    </html>`.source;
};
