import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { compareYears } from '@sonnensoll/core/history';

import { ChipSelect } from '@/components/forms/ChipSelect';
import { AppText } from '@/components/styled/AppText';
import { TitledCard } from '@/components/styled/TitledCard';
import type { AllTimeFigures } from '@/selectors/allTimeFigures';

import { ComparisonFigures } from './ComparisonFigures';

export interface ComparisonCardProps {
  allTime: AllTimeFigures;
  year: number;
}

export const ComparisonCard = memo<ComparisonCardProps>(({ allTime, year }) => {
  const { t } = useTranslation();
  const [chosenYear, setChosenYear] = useState<number>();

  // The nearest earlier year is the default, so its chip comes first.
  const years = allTime.years.map(figures => figures.year);
  const otherYears = [
    ...years.filter(candidate => candidate < year).reverse(),
    ...years.filter(candidate => candidate > year),
  ];
  const referenceYear =
    otherYears.find(candidate => candidate === chosenYear) ?? otherYears[0];
  if (referenceYear === undefined) {
    return (
      <TitledCard
        title={t('history.comparison.title')}
        subtitle={t('history.comparison.needsSecondYear')}
      />
    );
  }
  const comparison = compareYears(allTime.archives, year, referenceYear);

  return (
    <TitledCard
      title={t('history.comparison.title')}
      subtitle={t('history.comparison.subtitle', { year, referenceYear })}
    >
      {otherYears.length > 1 && (
        <ChipSelect
          label={t('history.comparison.chooseYear')}
          options={otherYears.map(value => ({ value, label: String(value) }))}
          value={referenceYear}
          onChange={setChosenYear}
        />
      )}
      {comparison ? (
        <ComparisonFigures
          comparison={comparison}
          year={year}
          referenceYear={referenceYear}
        />
      ) : (
        <AppText>{t('history.comparison.noCommonDays')}</AppText>
      )}
    </TitledCard>
  );
});
