import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { StyleSheet } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import type { PvSystem } from '@sonnensoll/core/system';

import { Icon } from '@/components/icons/Icon';
import type { IconName } from '@/components/icons/iconPaths';
import { AppText } from '@/components/styled/AppText';
import { Card, Fill, Row } from '@/components/styled/primitives';
import { StatusPill } from '@/components/styled/StatusPill';
import { useFaceDescriptions } from '@/hooks/useFaceDescriptions';
import { useFormatter } from '@/hooks/useFormatter';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { CARD_RADIUS } from '@/theme/dimensions';

export interface SystemCardProps {
  system: PvSystem;
  style?: StyleProp<ViewStyle>;
}

export const SystemCard: FC<SystemCardProps> = ({ system, style }) => {
  const { t } = useTranslation();
  const { formatKwp } = useFormatter();
  const navigation = useStackNavigation();
  const faceDescriptions = useFaceDescriptions(system.faces);
  const facts: [IconName, string][] = [
    ['map-marker', system.address || t('systems.devicePosition')],
    ['compass', faceDescriptions.join('\n')],
    [
      system.source === 'manual' ? 'meter' : 'inverter',
      t(`systems.sources.${system.source}`),
    ],
  ];
  return (
    <TouchableRipple
      borderless
      role="button"
      style={[styles.surface, style]}
      onPress={() =>
        navigation.navigate('SystemDetails', { systemId: system.id })
      }
    >
      <Card $gap={1} style={styles.card}>
        <Row>
          <Fill>
            <AppText variant="titleLarge">{system.name}</AppText>
          </Fill>
          <StatusPill
            tone="accent"
            icon="solar-panel"
            label={formatKwp(system.kwp)}
          />
          <Icon name="chevron-right" size={20} />
        </Row>
        {facts.map(([icon, text]) => (
          <Row key={icon} $gap={1.5}>
            <Icon name={icon} size={20} />
            <Fill>
              <AppText color="onSurfaceVariant">{text}</AppText>
            </Fill>
          </Row>
        ))}
      </Card>
    </TouchableRipple>
  );
};

const styles = StyleSheet.create({
  surface: { borderRadius: CARD_RADIUS },
  card: { flexGrow: 1 },
});
