import type { FC } from 'react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoiceDialog } from '@/components/modals/ChoiceDialog';
import { Stepper } from '@/components/styled/Stepper';

export interface YearStepperProps {
  year: number;
  /** In ascending order. */
  selectableYears: number[];
  onChange: (year: number) => void;
}

/** With fewer years, each is one step away. */
const MIN_LISTED_YEAR_COUNT = 3;

/** Steps to an adjacent year. Its title opens a list of all years. */
export const YearStepper: FC<YearStepperProps> = ({
  year,
  selectableYears,
  onChange,
}) => {
  const { t } = useTranslation();
  const [isListOpen, setIsListOpen] = useState(false);
  const label = t('history.chooseYear');
  return (
    <>
      <Stepper
        title={String(year)}
        titleAction={
          selectableYears.length >= MIN_LISTED_YEAR_COUNT
            ? { label, onPress: () => setIsListOpen(true) }
            : undefined
        }
        previousLabel={t('history.previousYear')}
        nextLabel={t('history.nextYear')}
        hasPrevious={selectableYears.includes(year - 1)}
        hasNext={selectableYears.includes(year + 1)}
        onStep={offset => onChange(year + offset)}
      />
      {isListOpen && (
        <ChoiceDialog
          label={label}
          options={selectableYears
            .map(String)
            .reverse()
            .map(value => ({ value, label: value }))}
          value={String(year)}
          onChange={yearText => onChange(Number(yearText))}
          onDismiss={() => setIsListOpen(false)}
        />
      )}
    </>
  );
};
