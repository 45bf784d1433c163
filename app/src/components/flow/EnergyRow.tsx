import type { FC } from 'react';
import { StyleSheet, View } from 'react-native';

import { Fill, Row } from '@/components/styled/primitives';
import { ValueRow } from '@/components/styled/ValueRow';
import type { LabelledValue } from '@/utils/historyRows';

export interface EnergyRowProps extends LabelledValue {
  color: string;
}

export const EnergyRow: FC<EnergyRowProps> = ({ color, ...valueProps }) => (
  <Row $gap={0.75}>
    <View style={[styles.swatch, { backgroundColor: color }]} />
    <Fill>
      <ValueRow {...valueProps} />
    </Fill>
  </Row>
);

const styles = StyleSheet.create({
  swatch: { width: 10, height: 10, borderRadius: 3 },
});
