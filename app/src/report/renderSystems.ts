import type { IsoDate } from '@sonnensoll/core/calendar';
import type { PvSystem, RoofFace } from '@sonnensoll/core/system';

import { getCompassPoint } from '@/utils/compass';

import type { Markup } from './html';
import { html } from './html';
import { renderSection } from './renderSection';
import type { ReportContext } from './reportContext';

export const renderSystems = ({
  t,
  formatter,
  systems,
}: ReportContext): Markup => {
  const { formatDate, formatKwp, formatNumber, formatQuantity } = formatter;
  const describeStart = (date: IsoDate | undefined): string | undefined =>
    date && t('systems.details.since', { date: formatDate(date) });

  const renderFace = (face: RoofFace): Markup => {
    const description = t('report.systems.face', {
      power: formatKwp(face.kwpShare),
      direction: t(`common.compass.${getCompassPoint(face.azimuthDeg)}`),
      azimuth: formatNumber(face.azimuthDeg),
      tilt: formatNumber(face.tiltDeg),
    });
    return html`<div>${description}</div>
      <div class="note">${describeStart(face.startDate)}</div>`;
  };

  const renderSystem = (system: PvSystem): Markup => {
    const powerLimit =
      system.powerLimitKw !== undefined &&
      t('systems.details.limitedTo', {
        power: formatQuantity(system.powerLimitKw, 'kW', 2),
      });
    return html`<tr>
      <td>
        <strong>${system.name}</strong>
        <div class="note">${system.address}</div>
      </td>
      <td>
        ${[formatKwp(system.kwp), powerLimit].filter(Boolean).join(', ')}
        <div class="note">${describeStart(system.startDate)}</div>
        <div class="note">${t(`systems.sources.${system.source}`)}</div>
      </td>
      <td>${system.faces.map(renderFace)}</td>
    </tr>`;
  };

  return renderSection(
    t('report.systems.title', { count: systems.length }),
    html`<table class="fixed">
      <thead>
        <tr>
          <th>${t('report.systems.name')}</th>
          <th>${t('report.systems.power')}</th>
          <th width="38%">${t('systems.details.roofs')}</th>
        </tr>
      </thead>
      ${systems.map(renderSystem)}
    </table>`,
  );
};
