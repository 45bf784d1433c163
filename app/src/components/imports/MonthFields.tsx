import type { FC } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { IsoMonth } from '@sonnensoll/core/calendar';
import { getMonthRange } from '@sonnensoll/core/calendar';
import type { PvSystem } from '@sonnensoll/core/system';

import { NumberField } from '@/components/forms/NumberField';
import { useFormatter } from '@/hooks/useFormatter';
import { useSeriesReader } from '@/hooks/useSeriesReader';
import { useToday } from '@/hooks/useToday';
import { getSystemHistory } from '@/selectors/systemHistory';
import { typedMonthSeries } from '@/storage/series/typedMonths';
import { SPACING } from '@/theme/dimensions';

export interface MonthFieldsProps {
  system: PvSystem;
  months: IsoMonth[];
}

/** The window width at which two labels such as "September (kWh)" fit side by side. */
const TWO_COLUMN_MIN_WIDTH = 375;
const ROUNDING_TOLERANCE_KWH = 0.5;

export const MonthFields: FC<MonthFieldsProps> = ({ system, months }) => {
  const { t } = useTranslation();
  const { formatKwh, formatMonth } = useFormatter();
  const { setFocus } = useFormContext();
  const { width, fontScale } = useWindowDimensions();
  const readSeries = useSeriesReader();
  const today = useToday();
  const { getMonthSummary } = getSystemHistory(readSeries, system);
  const typedMonths = readSeries(typedMonthSeries, system.id);
  const hasTwoColumns = width >= TWO_COLUMN_MIN_WIDTH * fontScale;

  /** Names the total that counts for `month`, unless it is the typed one. */
  const getHint = (month: IsoMonth): string | undefined => {
    const { totalKwh, yieldDayCount } = getMonthSummary(month, today);
    const typedKwh = typedMonths.get(getMonthRange(month).from);
    const energy = formatKwh(totalKwh);
    if (typedKwh === undefined) {
      return yieldDayCount > 0
        ? t('imports.typed.recorded', { energy })
        : undefined;
    }
    return Math.abs(totalKwh - typedKwh) > ROUNDING_TOLERANCE_KWH
      ? t('imports.typed.overridden', { energy })
      : undefined;
  };

  return (
    <View style={styles.grid}>
      {months.map((month, index) => {
        const nextMonth = months[index + 1];
        return (
          <View key={month} style={hasTwoColumns ? styles.half : styles.full}>
            <NumberField
              name={month}
              label={formatMonth(month, 'MMMM')}
              unit="kWh"
              hint={getHint(month)}
              enterKeyHint={nextMonth ? 'next' : 'done'}
              submitBehavior={nextMonth ? 'submit' : 'blurAndSubmit'}
              onSubmitEditing={() => nextMonth && setFocus(nextMonth)}
            />
          </View>
        );
      })}
    </View>
  );
};

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: SPACING,
  },
  half: { width: '48.5%' },
  full: { width: '100%' },
});
