import { toDisplayPercent } from '@sonnensoll/core/verdict';

import type { LabelledValue } from '@/utils/historyRows';
import { listBalanceRows, listEnergyValueRows } from '@/utils/historyRows';
import {
  describeCoverage,
  describeFeedInBasis,
  formatMass,
} from '@/utils/historyTexts';

import type { Markup } from './html';
import { html } from './html';
import { renderSection } from './renderSection';
import type { ReportContext } from './reportContext';

const renderFigure = (label: string, value: string): Markup =>
  html`<div>
    <div class="note">${label}</div>
    <div class="figure">${value}</div>
  </div>`;

export const renderKeyFigures = ({
  t,
  formatter,
  figures,
  balance,
  co2KgPerKwh,
}: ReportContext): Markup => {
  if (!figures) {
    return html`<p>${t('history.year.noYield')}</p>`;
  }
  const { formatEur, formatKwh, formatPercent } = formatter;
  const { kwh } = figures.value;
  const coverage = describeCoverage(t, figures);
  const verdictFigures = balance
    ? [
        renderFigure(
          t('history.figures.ratio'),
          formatPercent(toDisplayPercent(balance.ratio)),
        ),
        renderFigure(
          t('report.monthlyShortfalls'),
          formatEur(balance.shortfallEur),
        ),
      ]
    : [];
  return html`<div class="figures">
      ${[
        renderFigure(t('overview.actual'), formatKwh(kwh)),
        ...verdictFigures,
        renderFigure(t('history.figures.perKwp'), formatKwh(figures.kwhPerKwp)),
        renderFigure(
          t('history.figures.co2'),
          formatMass(formatter, kwh * co2KgPerKwh),
        ),
      ]}
    </div>
    ${coverage && html`<p><strong>${t('history.coverage.title')}:</strong> ${coverage}</p>`}`;
};

const renderRow = ({ label, value, caption, isTotal }: LabelledValue): Markup =>
  html`<tr class="${isTotal && 'total'}">
    <td>
      ${label}
      <div class="note">${caption}</div>
    </td>
    <td class="number">${value}</td>
  </tr>`;

export const renderBalance = ({
  t,
  formatter,
  systems,
  figures,
  balance,
}: ReportContext): Markup => {
  const balanceSection =
    balance &&
    renderSection(
      t('history.balance.title'),
      html`<table>
        ${listBalanceRows(t, formatter, balance).map(renderRow)}
      </table>`,
    );
  const valueSection =
    figures &&
    renderSection(
      t('history.value.title'),
      html`<table>
          ${listEnergyValueRows(t, formatter, figures.value).map(renderRow)}
        </table>
        <p class="note">
          ${describeFeedInBasis(t, formatter, figures, systems)}
        </p>`,
    );
  return html`${balanceSection}${valueSection}`;
};
