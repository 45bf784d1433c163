import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ThemeProvider } from 'react-native-paper';
import {
  Calendar,
  de,
  enGB,
  registerTranslation,
} from 'react-native-paper-dates';

import moment from 'moment';

import type { DateRange, IsoDate } from '@sonnensoll/core/calendar';
import { getYear } from '@sonnensoll/core/calendar';

import { useAppTheme } from '@/hooks/useAppTheme';
import type { SonnensollTheme } from '@/theme/themes';
import { de as germanTexts } from '@/translations/de';

registerTranslation('de', {
  ...de,
  previous: germanTexts.overview.previousMonth,
  next: germanTexts.overview.nextMonth,
});
registerTranslation('en-GB', enGB);

export interface MonthCalendarProps {
  date: IsoDate;
  range: DateRange;
  onSelect: (date: IsoDate) => void;
}

/** `Calendar` fixes its header buttons at 40 points, and touch targets need 44. */
const SCALE = 44 / 40;
/** The header and six weeks. `Calendar` has no height of its own. */
const UNSCALED_HEIGHT = 436;

// `Calendar` works in the phone's time zone, so dates cross as local midnights.
const toLocalMidnight = (date: IsoDate): Date => moment(date).toDate();

/** `Calendar` draws days in `bodySmall`, and the month translucent in `onSurfaceVariant`. */
const createCalendarTheme = (theme: SonnensollTheme): SonnensollTheme => ({
  ...theme,
  fonts: { ...theme.fonts, bodySmall: theme.fonts.bodyMedium },
  colors: { ...theme.colors, onSurfaceVariant: theme.colors.onSurface },
});

export const MonthCalendar: FC<MonthCalendarProps> = ({
  date,
  range,
  onSelect,
}) => {
  const { i18n } = useTranslation();
  const theme = createCalendarTheme(useAppTheme());
  return (
    <View style={styles.frame}>
      <View style={styles.scaled}>
        <ThemeProvider theme={theme}>
          <Calendar
            mode="single"
            locale={i18n.language === 'de' ? 'de' : 'en-GB'}
            startWeekOnMonday
            date={toLocalMidnight(date)}
            startYear={getYear(range.from)}
            endYear={getYear(range.to)}
            validRange={{
              startDate: toLocalMidnight(range.from),
              endDate: toLocalMidnight(range.to),
            }}
            onChange={selection =>
              onSelect(moment(selection.date).format('YYYY-MM-DD'))
            }
          />
        </ThemeProvider>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  frame: { height: UNSCALED_HEIGHT * SCALE },
  scaled: {
    width: `${100 / SCALE}%`,
    height: UNSCALED_HEIGHT,
    transform: [{ scale: SCALE }],
    transformOrigin: 'left top',
  },
});
