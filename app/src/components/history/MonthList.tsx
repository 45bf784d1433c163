import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getMonth, getMonthIndex } from '@sonnensoll/core/calendar';

import { TitledCard } from '@/components/styled/TitledCard';
import { useIsUnlocked } from '@/hooks/useIsUnlocked';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { useToday } from '@/hooks/useToday';
import type { MonthResult } from '@/selectors/portfolio';

import { MonthRow } from './MonthRow';

export interface MonthListProps {
  months: MonthResult[];
}

/** The bars as rows, which are large enough for a thumb. */
export const MonthList = memo<MonthListProps>(({ months }) => {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const isUnlocked = useIsUnlocked('history');
  const currentMonth = getMonth(useToday());
  return (
    <TitledCard title={t('history.months.title')}>
      <View>
        {months
          .filter(({ month }) => month <= currentMonth)
          .map(result => (
            <MonthRow
              key={getMonthIndex(result.month)}
              result={result}
              isUnlocked={isUnlocked}
              onPress={() =>
                navigation.navigate('MonthDetails', { month: result.month })
              }
            />
          ))}
      </View>
    </TitledCard>
  );
});
