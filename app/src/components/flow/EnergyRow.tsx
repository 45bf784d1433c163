import type { FC } from 'react';
import { StyleSheet, View } from 'react-native';

import { ValueRow } from '@/components/history/ValueRow';
import { Fill, Row } from '@/components/styled/primitives';
import { useFormatter } from '@/hooks/useFormatter';

export interface EnergyRowProps {
  label: string;
  kwh: number;
  color: string;
}

export const EnergyRow: FC<EnergyRowProps> = ({ label, kwh, color }) => {
  const { formatKwh } = useFormatter();
  return (
    <Row $gap={0.75}>
      <View style={[styles.swatch, { backgroundColor: color }]} />
      <Fill>
        <ValueRow label={label} value={formatKwh(kwh)} />
      </Fill>
    </Row>
  );
};

const styles = StyleSheet.create({
  swatch: { width: 10, height: 10, borderRadius: 3 },
});
