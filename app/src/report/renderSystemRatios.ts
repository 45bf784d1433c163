import { computeAnnualBalance } from '@sonnensoll/core/history';
import type { Verdict } from '@sonnensoll/core/verdict';
import { toDisplayPercent } from '@sonnensoll/core/verdict';

import type { Markup } from './html';
import { html } from './html';
import { renderSection } from './renderSection';
import type { ReportContext } from './reportContext';

/** For a report on several systems, whose sum can hide a small one's fault. */
export const renderSystemRatios = ({
  t,
  formatter,
  months,
  systemResults,
}: ReportContext): Markup => {
  if (systemResults.length < 2) {
    return html``;
  }
  const renderRatio = (result?: Pick<Verdict, 'ratio' | 'state'>): Markup =>
    html`<td class="number ${result?.state}">
      ${result ? toDisplayPercent(result.ratio) : '–'}
    </td>`;
  const headings = months.map(
    ({ month }) =>
      html`<th class="number">${formatter.formatMonth(month).slice(0, 3)}</th>`,
  );
  const rows = systemResults.map(
    results =>
      html`<tr>
        <td>${results.system.name}</td>
        ${results.months.map(({ verdict }) => renderRatio(verdict))}
        ${renderRatio(computeAnnualBalance(results.months))}
      </tr>`,
  );
  return renderSection(
    t('report.systemRatios.title'),
    html`<table>
      <tr>
        <th width="20%">${t('report.systems.title', { count: 1 })}</th>
        ${headings}
        <th class="number">${t('report.systemRatios.year')}</th>
      </tr>
      ${rows}
    </table>`,
  );
};
