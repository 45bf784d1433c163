import type { AnnualBalance } from '@sonnensoll/core/history';
import { getUncomparedKwh } from '@sonnensoll/core/history';
import type { Verdict } from '@sonnensoll/core/verdict';
import { isWinterMonth, toDisplayPercent } from '@sonnensoll/core/verdict';

import type { MonthResult } from '@/selectors/portfolio';

import type { Markup } from './html';
import { html } from './html';
import { renderSection } from './renderSection';
import type { ReportContext } from './reportContext';

const NO_VALUE = '–';

const hasMissingDays = ({ totalKwh, isComplete }: MonthResult): boolean =>
  totalKwh !== undefined && !isComplete;

const isLowWinterMonth = ({ month, verdict }: MonthResult): boolean =>
  verdict !== undefined && verdict.state !== 'normal' && isWinterMonth(month);

export const renderMonthTable = ({
  t,
  formatter,
  months,
  figures,
  balance,
}: ReportContext): Markup => {
  const { formatEur, formatKwh, formatMonth, formatPercent } = formatter;
  const hasUncomparedKwh = months.some(month => getUncomparedKwh(month) > 0);

  const renderNumber = (text = NO_VALUE): Markup =>
    html`<td class="number">${text}</td>`;
  const renderKwh = (kwh: number | undefined): Markup =>
    renderNumber(kwh === undefined ? undefined : formatKwh(kwh));

  const renderCells = (
    label: string,
    totalKwh: number | undefined,
    result: Verdict | AnnualBalance | undefined,
  ): Markup[] => [
    html`<td>${label}</td>`,
    renderKwh(totalKwh),
    ...(hasUncomparedKwh ? [renderKwh(result?.actualKwh)] : []),
    renderKwh(result?.expectedKwh),
    renderNumber(result && formatPercent(toDisplayPercent(result.ratio))),
    html`<td class="${result?.state}">
      ${result && t(`overview.states.${result.state}`)}
    </td>`,
    renderKwh(result?.shortfallKwh),
    renderNumber(result && formatEur(result.shortfallEur)),
  ];

  const renderMonth = (result: MonthResult): Markup => {
    const name = formatMonth(result.month, 'MMMM');
    const label = hasMissingDays(result) ? `${name} *` : name;
    return html`<tr>
      ${renderCells(label, result.totalKwh, result.verdict)}
    </tr>`;
  };

  const notes = [
    months.some(hasMissingDays) && t('report.table.incompleteNote'),
    hasUncomparedKwh && t('report.table.comparedNote'),
    t('report.table.totalNote'),
    months.some(isLowWinterMonth) && t('overview.winterHint'),
  ];

  return renderSection(
    t('history.months.title'),
    html`<table>
        <tr>
          <th>${t('report.table.month')}</th>
          <th class="number">${t('overview.actual')}</th>
          ${hasUncomparedKwh && html`<th class="number">${t('report.table.compared')}</th>`}
          <th class="number">${t('overview.expected')}</th>
          <th class="number">${t('report.table.ratio')}</th>
          <th>${t('report.table.state')}</th>
          <th class="number">${t('report.missingEnergy')}</th>
          <th class="number">${t('overview.shortfall')}</th>
        </tr>
        ${months.map(renderMonth)}
        <tr class="total">
          ${renderCells(t('report.table.total'), figures?.value.kwh, balance)}
        </tr>
      </table>
      <p class="note">${notes.filter(Boolean).join(' ')}</p>`,
  );
};
