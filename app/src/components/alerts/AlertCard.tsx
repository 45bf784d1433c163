import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Alert } from '@sonnensoll/core/alerts';
import { listCountedDays } from '@sonnensoll/core/alerts';
import type { PvSystem } from '@sonnensoll/core/system';

import { Icon } from '@/components/icons/Icon';
import { AppText } from '@/components/styled/AppText';
import { LIVE_REGION_PROPS } from '@/components/styled/liveRegion';
import { Column, Fill, Row } from '@/components/styled/primitives';
import { RowSurface } from '@/components/styled/RowSurface';
import { useAlertTexts } from '@/hooks/useAlertTexts';
import { useAppTheme } from '@/hooks/useAppTheme';
import { useFormatter } from '@/hooks/useFormatter';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { SPACING } from '@/theme/dimensions';
import { TONE_COLORS } from '@/theme/tones';

import { getAlertStyle } from './alertStyles';
import { describeCountedDay } from './describeCountedDay';

export interface AlertCardProps {
  alert: Alert;
  system: PvSystem;
  showsName: boolean;
}

const PREVIEW_DAY_COUNT = 3;

/** The "please check" card of an open alert. */
export const AlertCard: FC<AlertCardProps> = ({ alert, system, showsName }) => {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { formatShortDate } = useFormatter();
  const navigation = useStackNavigation();
  const { title, period, loss } = useAlertTexts(alert, system);
  const { tone, icon } = getAlertStyle(alert);
  const { container, onContainer } = TONE_COLORS[tone];

  return (
    <RowSurface
      color={container}
      onPress={() =>
        navigation.navigate('Alert', { systemId: system.id, alertId: alert.id })
      }
    >
      <Column $gap={1} {...LIVE_REGION_PROPS} style={styles.content}>
        <Row $gap={1.5}>
          <Icon name={icon} color={colors[onContainer]} />
          <Fill>
            <AppText variant="labelLarge" color={onContainer}>
              {t('alerts.statuses.open')}
              {showsName && ` · ${system.name}`}
            </AppText>
            <AppText variant="titleMedium" color={onContainer}>
              {title}
            </AppText>
          </Fill>
          <Icon name="chevron-right" size={20} color={colors[onContainer]} />
        </Row>
        <AppText color={onContainer}>
          {period}. {loss && t('alerts.lossSoFar', loss)}
        </AppText>
        <View style={styles.days}>
          {listCountedDays(alert)
            .slice(-PREVIEW_DAY_COUNT)
            .map(day => (
              <View key={day.date}>
                <AppText variant="bodySmall" color={onContainer}>
                  {formatShortDate(day.date)}
                </AppText>
                <AppText variant="titleSmall" color={onContainer}>
                  {describeCountedDay(alert.type, day)}
                </AppText>
              </View>
            ))}
        </View>
      </Column>
    </RowSurface>
  );
};

const styles = StyleSheet.create({
  content: { padding: 2 * SPACING },
  days: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: 2.5 * SPACING,
    rowGap: SPACING,
  },
});
