import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Divider } from 'react-native-paper';

import { RangeBar } from '@/components/charts/RangeBar';
import { AppIconButton } from '@/components/styled/AppIconButton';
import { Column, Row } from '@/components/styled/primitives';
import { useFormatter } from '@/hooks/useFormatter';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import type { StringReading } from '@/selectors/stringReadings';

import { StringFigures } from './StringFigures';
import { StringStatusPill } from './StringStatusPill';

export interface StringTableRowProps {
  reading: StringReading;
  /** The highest power per module among the strings, which fills the bar. */
  maxModulePowerW: number;
}

export const StringTableRow: FC<StringTableRowProps> = ({
  reading,
  maxModulePowerW,
}) => {
  const { t } = useTranslation();
  const { formatPower } = useFormatter();
  const navigation = useStackNavigation();
  const { name, powerW, moduleCount, status, openAlert } = reading;
  return (
    <Column $gap={1} role="group" aria-label={name}>
      <StringFigures reading={reading} />
      {powerW !== null && maxModulePowerW > 0 && (
        <RangeBar
          label={t('strings.modules', { count: moduleCount })}
          value={t('strings.perModule', {
            power: formatPower(powerW / moduleCount),
          })}
          color="chartActual"
          startShare={0}
          endShare={powerW / moduleCount / maxModulePowerW}
        />
      )}
      <Row style={styles.status}>
        <StringStatusPill status={status} />
        {openAlert && (
          <AppIconButton
            icon="chevron-right"
            label={t('strings.openAlert')}
            onPress={() =>
              navigation.navigate(
                'Alert',
                { systemId: openAlert.systemId, alertId: openAlert.id },
                { pop: true },
              )
            }
          />
        )}
      </Row>
      <Divider />
    </Column>
  );
};

const styles = StyleSheet.create({
  status: { flexWrap: 'wrap', justifyContent: 'space-between' },
});
