import type { Markup } from './html';
import { html } from './html';
import { renderSection } from './renderSection';
import type { ReportContext } from './reportContext';

const SOURCE_NAMES = ['dwd', 'pvgis'] as const;

/** Method, sources and disclaimer. */
export const renderAppendix = ({
  t,
  formatter,
  co2KgPerKwh,
}: ReportContext): Markup => {
  const co2Factor = formatter.formatQuantity(co2KgPerKwh, 'kg/kWh', 3);
  const sources = SOURCE_NAMES.map(
    name =>
      html`<p>
        ${t(`settings.sources.${name}.title`)} –
        ${t(`settings.sources.${name}.credit`)}
      </p>`,
  );
  return html`${[
    renderSection(
      t('report.method.title'),
      html`<p>${t('report.method.expectation')}</p>
        <p>${t('report.method.verdict')}</p>
        <p>${t('report.method.ageing', { co2Factor })}</p>`,
    ),
    renderSection(
      t('report.sources.title'),
      html`${sources}
        <p>${t('report.sources.owner')}</p>`,
    ),
    renderSection(
      t('report.disclaimer.title'),
      html`<p>${t('report.disclaimer.body')}</p>`,
    ),
  ]}`;
};
