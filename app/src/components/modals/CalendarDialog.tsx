import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppIconButton } from '@/components/styled/AppIconButton';
import { Fill, Row } from '@/components/styled/primitives';
import { useAppTheme } from '@/hooks/useAppTheme';
import { DIALOG_MAX_WIDTH, DIALOG_RADIUS, SPACING } from '@/theme/dimensions';

import { AppModal } from './AppModal';
import { DialogTitle } from './DialogTitle';
import type { MonthCalendarProps } from './MonthCalendar';
import { MonthCalendar } from './MonthCalendar';

export interface CalendarDialogProps extends MonthCalendarProps {
  title: string;
  onDismiss: () => void;
}

/** A bottom sheet, because seven days need the whole width of a small phone. */
export const CalendarDialog: FC<CalendarDialogProps> = ({
  title,
  onSelect,
  onDismiss,
  ...calendarProps
}) => {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  return (
    <AppModal label={title} onDismiss={onDismiss}>
      <Pressable
        aria-hidden
        tabIndex={-1}
        onPress={onDismiss}
        style={StyleSheet.absoluteFill}
      />
      <View style={{ height: insets.top }} />
      <View
        style={[
          styles.sheet,
          { backgroundColor: colors.dialog, paddingBottom: insets.bottom },
        ]}
      >
        <Row style={styles.header}>
          <Fill>
            <DialogTitle>{title}</DialogTitle>
          </Fill>
          <AppIconButton
            icon="close"
            label={t('common.close')}
            onPress={onDismiss}
          />
        </Row>
        {/* Scrolls in landscape. The calendar's year list must not be nested in a ScrollView. */}
        <FlatList
          data={[]}
          renderItem={null}
          alwaysBounceVertical={false}
          ListHeaderComponent={
            <MonthCalendar
              {...calendarProps}
              onSelect={date => {
                onDismiss();
                onSelect(date);
              }}
            />
          }
        />
      </View>
    </AppModal>
  );
};

const styles = StyleSheet.create({
  sheet: {
    flexShrink: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: DIALOG_MAX_WIDTH,
    marginTop: 'auto',
    borderTopLeftRadius: DIALOG_RADIUS,
    borderTopRightRadius: DIALOG_RADIUS,
  },
  header: {
    paddingTop: 1.5 * SPACING,
    paddingLeft: 3 * SPACING,
    paddingRight: SPACING / 2,
  },
});
