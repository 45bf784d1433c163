import { getUncomparedKwh } from '@sonnensoll/core/history';

import type { MonthResult } from '@/selectors/portfolio';
import { LIGHT_PALETTE as colors } from '@/theme/palettes';
import { listAxisTicks } from '@/utils/listAxisTicks';

import type { Markup } from './html';
import { html } from './html';
import { renderSection } from './renderSection';
import type { ReportContext } from './reportContext';

const WIDTH = 508;
const AXIS_WIDTH = 34;
const PLOT_HEIGHT = 112;
const BASELINE = 6 + PLOT_HEIGHT;
const SLOT_WIDTH = (WIDTH - AXIS_WIDTH) / 12;
const BAR_WIDTH = 13;

const renderLegendEntry = (label: string, color: string): Markup =>
  html`<span class="swatch" style="background: ${color}"></span> ${label}`;

export const renderBars = ({ t, formatter, months }: ReportContext): Markup => {
  const ticks = listAxisTicks(
    Math.max(
      ...months.flatMap(({ totalKwh = 0, verdict }) => [
        totalKwh,
        verdict?.expectedKwh ?? 0,
      ]),
    ),
  );
  const getHeight = (kwh: number): number =>
    (PLOT_HEIGHT * kwh) / Math.max(...ticks);

  const renderTick = (kwh: number): Markup =>
    html`<g transform="translate(${AXIS_WIDTH} ${BASELINE - getHeight(kwh)})">
      <line
        x2="${WIDTH - AXIS_WIDTH}"
        stroke="${colors.outlineVariant}"
        stroke-width="0.5"
      />
      <text x="-4" y="3" text-anchor="end"
        >${formatter.formatNumber(kwh, 1)}</text
      >
    </g>`;

  const renderBar = (x: number, kwh: number, color: string): Markup =>
    html`<rect
      x="${x}"
      y="${-getHeight(kwh)}"
      width="${BAR_WIDTH}"
      height="${getHeight(kwh)}"
      fill="${color}"
    />`;

  const renderMonth = (result: MonthResult, monthIndex: number): Markup => {
    const { month, totalKwh = 0, verdict } = result;
    const centerX = AXIS_WIDTH + (monthIndex + 0.5) * SLOT_WIDTH;
    const bars = [];
    if (getUncomparedKwh(result) > 0) {
      bars.push(renderBar(-BAR_WIDTH, totalKwh, colors.chartActualMuted));
    }
    if (verdict) {
      bars.push(
        renderBar(-BAR_WIDTH, verdict.actualKwh, colors.chartActual),
        renderBar(1, verdict.expectedKwh, colors.chartExpected),
      );
    }
    return html`<g transform="translate(${centerX} ${BASELINE})">
      ${bars}
      <text y="11" text-anchor="middle"
        >${formatter.formatMonth(month).slice(0, 3)}</text
      >
    </g>`;
  };

  const legend = [
    renderLegendEntry(t('history.actualKwh'), colors.chartActual),
    renderLegendEntry(t('history.expectedKwh'), colors.chartExpected),
  ];
  if (months.some(result => getUncomparedKwh(result) > 0)) {
    legend.push(
      renderLegendEntry(t('history.uncompared'), colors.chartActualMuted),
    );
  }

  return renderSection(
    t('report.barsTitle'),
    html`<svg viewBox="0 0 ${WIDTH} ${BASELINE + 15}">
        ${ticks.map(renderTick)} ${months.map(renderMonth)}
      </svg>
      <p class="note legend">${legend}</p>`,
  );
};
