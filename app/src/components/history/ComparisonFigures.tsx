import type { FC } from 'react';
import { useTranslation } from 'react-i18next';

import type { YearComparison } from '@sonnensoll/core/history';

import { RangeBar } from '@/components/charts/RangeBar';
import { Footnote } from '@/components/styled/Footnote';
import { ValueRow } from '@/components/styled/ValueRow';
import { useCo2Formatter } from '@/hooks/useCo2Formatter';
import { useFormatter } from '@/hooks/useFormatter';
import { addPlusSign } from '@/utils/historyTexts';
import { joinSystemNames } from '@/utils/joinSystemNames';

export interface ComparisonFiguresProps {
  comparison: YearComparison;
  year: number;
  referenceYear: number;
}

export const ComparisonFigures: FC<ComparisonFiguresProps> = ({
  comparison,
  year,
  referenceYear,
}) => {
  const { t } = useTranslation();
  const { formatDate, formatEur, formatKwh } = useFormatter();
  const formatCo2 = useCo2Formatter();
  const { value, referenceValue, weatherKwh, range, omittedSystems } =
    comparison;

  // Rounded first, so that the displayed numbers add up.
  const kwh = Math.round(value.kwh);
  const referenceKwh = Math.round(referenceValue.kwh);
  const differenceKwh = kwh - referenceKwh;
  const differenceEur = Math.round(value.eur) - Math.round(referenceValue.eur);
  const axisKwh = Math.max(1, kwh, referenceKwh);

  return (
    <>
      <RangeBar
        label={String(year)}
        value={formatKwh(kwh)}
        color="chartActual"
        startShare={0}
        endShare={kwh / axisKwh}
      />
      <RangeBar
        label={String(referenceYear)}
        value={formatKwh(referenceKwh)}
        color="secondary"
        startShare={0}
        endShare={referenceKwh / axisKwh}
      />
      <ValueRow
        isTotal
        label={t('history.comparison.difference')}
        value={addPlusSign(formatKwh(differenceKwh))}
      />
      {weatherKwh === undefined ? (
        <Footnote>{t('history.comparison.weatherUnknown')}</Footnote>
      ) : (
        <>
          <ValueRow
            label={t('history.comparison.weather')}
            value={addPlusSign(formatKwh(Math.round(weatherKwh)))}
          />
          <ValueRow
            label={t('history.comparison.remainder')}
            value={addPlusSign(
              formatKwh(differenceKwh - Math.round(weatherKwh)),
            )}
          />
        </>
      )}
      <ValueRow
        isTotal
        label={t('history.figures.value')}
        value={addPlusSign(formatEur(differenceEur, 0))}
        caption={t('history.comparison.against', {
          value: formatEur(value.eur, 0),
          referenceValue: formatEur(referenceValue.eur, 0),
        })}
      />
      <ValueRow
        isTotal
        label={t('history.figures.co2')}
        value={addPlusSign(formatCo2(value.kwh - referenceValue.kwh))}
        caption={t('history.comparison.against', {
          value: formatCo2(value.kwh),
          referenceValue: formatCo2(referenceValue.kwh),
        })}
      />
      <Footnote>
        {t('history.comparison.period', {
          count: comparison.dayCount,
          from: formatDate(range.from),
          to: formatDate(range.to),
          referenceYear,
        })}
      </Footnote>
      {omittedSystems.length > 0 && (
        <Footnote>
          {t('history.comparison.omitted', {
            names: joinSystemNames(omittedSystems),
          })}
        </Footnote>
      )}
    </>
  );
};
