import type { Alert } from '@sonnensoll/core/alerts';
import {
  countDaysBetween,
  doRangesOverlap,
  getYearRange,
} from '@sonnensoll/core/calendar';

import type { Markup } from './html';
import { html } from './html';
import { renderSection } from './renderSection';
import type { ReportContext } from './reportContext';

export const renderAlerts = ({
  t,
  formatter,
  year,
  createdOn,
  systems,
  alerts,
}: ReportContext): Markup => {
  const { formatDate, formatKwh } = formatter;
  const namesBySystemId = new Map(systems.map(({ id, name }) => [id, name]));

  const isReported = ({
    systemId,
    status,
    startDate,
    endDate,
  }: Alert): boolean =>
    status !== 'withdrawn' &&
    namesBySystemId.has(systemId) &&
    doRangesOverlap(
      { from: startDate, to: status === 'open' ? createdOn : endDate },
      getYearRange(year),
    );

  const renderAlert = (alert: Alert): Markup => {
    const period = t(
      alert.status === 'open' ? 'report.alerts.open' : 'report.alerts.closed',
      {
        from: formatDate(alert.startDate),
        to: formatDate(alert.endDate),
      },
    );
    return html`<tr>
      <td>
        ${t(`report.alerts.types.${alert.type}`)}
        <div class="note">${namesBySystemId.get(alert.systemId)}</div>
      </td>
      <td>${period}</td>
      <td class="number">
        ${alert.missingKwh > 0 ? formatKwh(alert.missingKwh) : '–'}
      </td>
    </tr>`;
  };

  const rows = alerts
    .filter(isReported)
    .sort((first, second) =>
      countDaysBetween(second.startDate, first.startDate),
    )
    .map(renderAlert);
  return renderSection(
    t('report.alerts.title'),
    rows.length === 0
      ? html`<p>${t('report.alerts.none')}</p>`
      : html`<table>
          <thead>
            <tr>
              <th>${t('report.alerts.finding')}</th>
              <th>${t('report.alerts.period')}</th>
              <th class="number">${t('report.missingEnergy')}</th>
            </tr>
          </thead>
          ${rows}
        </table>`,
  );
};
