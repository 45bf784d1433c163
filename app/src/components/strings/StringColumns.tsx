import type { FC } from 'react';
import { StyleSheet } from 'react-native';

import type { AppTextProps } from '@/components/styled/AppText';
import { AppText } from '@/components/styled/AppText';
import { Fill, Row } from '@/components/styled/primitives';

export interface StringColumnsProps extends Pick<
  AppTextProps,
  'variant' | 'color'
> {
  name: string;
  power: string;
  voltage: string;
}

/** Aligns the table's header with its rows. */
export const StringColumns: FC<StringColumnsProps> = ({
  name,
  power,
  voltage,
  ...textProps
}) => (
  <Row accessible>
    <Fill>
      <AppText {...textProps}>{name}</AppText>
    </Fill>
    <AppText {...textProps} align="right" style={styles.value}>
      {power}
    </AppText>
    <AppText {...textProps} align="right" style={styles.value}>
      {voltage}
    </AppText>
  </Row>
);

const styles = StyleSheet.create({ value: { minWidth: '26%' } });
