import type { FC, PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/theme/dimensions';

import { AppText } from './AppText';
import { Column } from './primitives';

export interface ListSectionProps extends PropsWithChildren {
  title: string;
}

export const ListSection: FC<ListSectionProps> = ({ title, children }) => (
  <Column $gap={0.5}>
    <AppText
      role="heading"
      variant="titleSmall"
      color="primary"
      style={styles.title}
    >
      {title}
    </AppText>
    {children}
  </Column>
);

const styles = StyleSheet.create({
  title: { paddingHorizontal: 2 * SPACING, paddingVertical: SPACING / 2 },
});
