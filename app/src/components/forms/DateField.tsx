import type { FC } from 'react';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, Platform, StyleSheet } from 'react-native';
import { TextInput } from 'react-native-paper';

import { getYear, getYearRange, isInRange } from '@sonnensoll/core/calendar';
import { parseTypedDate } from '@sonnensoll/core/input';

import { CalendarDialog } from '@/components/modals/CalendarDialog';
import { useFormatter } from '@/hooks/useFormatter';
import { useToday } from '@/hooks/useToday';
import { MIN_TOUCH_SIZE } from '@/theme/dimensions';
import { EARLIEST_DATE } from '@/utils/fieldSchemas';

import type { TextFieldProps } from './TextField';
import { TextField } from './TextField';

export interface DateFieldProps extends TextFieldProps {
  allowsFuture?: boolean;
}

/** Holds typed text, with a calendar beside it. Validate it with `dateFieldSchema`. */
export const DateField: FC<DateFieldProps> = ({
  allowsFuture,
  ...fieldProps
}) => {
  const { t } = useTranslation();
  const { formatDateInput } = useFormatter();
  const today = useToday();
  const { field } = useController<Record<string, string>>({
    name: fieldProps.name,
  });
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);

  const range = {
    from: EARLIEST_DATE,
    to: allowsFuture ? getYearRange(getYear(today) + 1).to : today,
  };
  const typedDate = parseTypedDate(field.value);
  const openCalendar = (): void => {
    Keyboard.dismiss();
    setIsCalendarOpen(true);
  };

  return (
    <>
      <TextField
        placeholder={t('common.datePlaceholder')}
        keyboardType={
          Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric'
        }
        maxLength={16}
        right={
          <TextInput.Icon
            icon="calendar"
            accessibilityLabel={t('common.openCalendar')}
            forceTextInputFocus={false}
            style={styles.calendarButton}
            onPress={openCalendar}
          />
        }
        {...fieldProps}
      />
      {isCalendarOpen && (
        <CalendarDialog
          title={fieldProps.label}
          date={typedDate && isInRange(typedDate, range) ? typedDate : today}
          range={range}
          onSelect={date => field.onChange(formatDateInput(date))}
          onDismiss={() => setIsCalendarOpen(false)}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  calendarButton: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE },
});
