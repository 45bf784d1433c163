import type { FC, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Column } from '@/components/styled/primitives';
import { useIsWide } from '@/hooks/useIsWide';

export interface ColumnsProps {
  start: ReactNode;
  end: ReactNode;
}

/** Side by side on a wide screen, stacked on a phone. */
export const Columns: FC<ColumnsProps> = ({ start, end }) => {
  const isWide = useIsWide();
  return (
    <Column style={isWide && styles.row}>
      <Column style={isWide && styles.column}>{start}</Column>
      <Column style={isWide && styles.column}>{end}</Column>
    </Column>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start' },
  column: { flex: 1 },
});
