import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import type { IsoDate } from '@sonnensoll/core/calendar';
import { addDays } from '@sonnensoll/core/calendar';

import { CalendarDialog } from '@/components/modals/CalendarDialog';
import { AppIconButton } from '@/components/styled/AppIconButton';
import { AppText } from '@/components/styled/AppText';
import { Row } from '@/components/styled/primitives';
import { useAppTheme } from '@/hooks/useAppTheme';
import { useFormatter } from '@/hooks/useFormatter';
import { useToday } from '@/hooks/useToday';
import { MIN_TOUCH_SIZE } from '@/theme/dimensions';

export interface DayPickerProps {
  date: IsoDate;
  firstDate: IsoDate;
  onChange: (date: IsoDate) => void;
}

export const DayPicker = memo<DayPickerProps>(
  ({ date, firstDate, onChange }) => {
    const { t } = useTranslation();
    const { colors } = useAppTheme();
    const { formatShortDate } = useFormatter();
    const today = useToday();
    const [isCalendarOpen, setIsCalendarOpen] = useState(false);
    const dateText = date === today ? t('flow.today') : formatShortDate(date);
    return (
      <Row $gap={0} style={[styles.picker, { backgroundColor: colors.card }]}>
        <AppIconButton
          icon="chevron-left"
          label={t('flow.replay.previousDay')}
          isDisabled={date <= firstDate}
          onPress={() => onChange(addDays(date, -1))}
        />
        <TouchableRipple
          role="button"
          aria-label={`${dateText}, ${t('common.openCalendar')}`}
          onPress={() => setIsCalendarOpen(true)}
          style={styles.date}
        >
          <AppText variant="labelLarge" color="primary" align="center">
            {dateText}
          </AppText>
        </TouchableRipple>
        <AppIconButton
          icon="chevron-right"
          label={t('flow.replay.nextDay')}
          isDisabled={date >= today}
          onPress={() => onChange(addDays(date, 1))}
        />
        {isCalendarOpen && (
          <CalendarDialog
            title={t('flow.replay.chooseDay')}
            date={date}
            range={{ from: firstDate, to: today }}
            onSelect={onChange}
            onDismiss={() => setIsCalendarOpen(false)}
          />
        )}
      </Row>
    );
  },
);

const styles = StyleSheet.create({
  picker: { flexGrow: 1, flexBasis: 172, borderRadius: MIN_TOUCH_SIZE / 2 },
  date: { flex: 1, minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
});
