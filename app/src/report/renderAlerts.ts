import type { Alert } from '@sonnensoll/core/alerts';
import {
  countDaysBetween,
  doRangesOverlap,
  getYearRange,
} from '@sonnensoll/core/calendar';

import { listMonitoredStrings } from '@/selectors/monitoredStrings';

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
  const systemsById = new Map(systems.map(system => [system.id, system]));

  const isReported = ({
    systemId,
    status,
    startDate,
    endDate,
  }: Alert): boolean =>
    status !== 'withdrawn' &&
    systemsById.has(systemId) &&
    doRangesOverlap(
      { from: startDate, to: status === 'open' ? createdOn : endDate },
      getYearRange(year),
    );

  const describeSubject = ({
    systemId,
    stringId,
  }: Alert): string | undefined => {
    const system = systemsById.get(systemId);
    if (!system || stringId === undefined) {
      return system?.name;
    }
    const pvString = listMonitoredStrings(system).find(
      ({ id }) => id === stringId,
    );
    return `${system.name} · ${pvString?.name ?? t('strings.removed')}`;
  };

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
        <div class="note">${describeSubject(alert)}</div>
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
