import { getYear } from '@sonnensoll/core/calendar';

import {
  describeAgeing,
  describeAgeingRequirement,
} from '@/utils/historyTexts';
import { joinSystemNames } from '@/utils/joinSystemNames';

import type { Markup } from './html';
import { html } from './html';
import { renderSection } from './renderSection';
import type { ReportContext } from './reportContext';

export const renderAgeing = ({
  t,
  formatter,
  ageing,
}: ReportContext): Markup => {
  const title = t('history.ageing.title');
  if (ageing.status === 'pending') {
    const count = ageing.remainingMonthCount;
    return renderSection(
      title,
      html`<p>
          ${t('history.ageing.firstTrend')}:
          ${t('history.ageing.remaining', { count })}
        </p>
        <p class="note">${describeAgeingRequirement(t, ageing)}</p>`,
    );
  }
  const { isProvisional, omittedSystems } = ageing;
  const { slope, range } = describeAgeing(t, formatter, ageing);
  const ratios = ageing.periods
    .map(
      ({ to, ratio }) =>
        `${getYear(to)}:\u00a0${formatter.formatPercent(100 * ratio, 1)}`,
    )
    .join(' · ');
  const notes = [
    isProvisional && t('history.ageing.provisionalReason'),
    t('report.ageingRatios', { ratios }),
    omittedSystems.length > 0 &&
      t('history.ageing.omitted', { names: joinSystemNames(omittedSystems) }),
  ];
  return renderSection(
    title,
    html`<p>
        <span class="figure">${slope}</span>
        ${isProvisional && `(${t('history.ageing.provisional')})`}
      </p>
      <p>${range}. ${t(`history.ageing.findings.${ageing.finding}`)}</p>
      <p class="note">${notes.filter(Boolean).join(' ')}</p>`,
  );
};
