import type { FC } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { AppText } from '@/components/styled/AppText';
import { Column } from '@/components/styled/primitives';
import { useAppTheme } from '@/hooks/useAppTheme';
import { SPACING } from '@/theme/dimensions';

export interface LoadingStateProps {
  message: string;
}

export const LoadingState: FC<LoadingStateProps> = ({ message }) => {
  const { colors } = useAppTheme();
  return (
    <Column style={styles.container}>
      <ActivityIndicator
        size="large"
        color={colors.primary}
        aria-label={message}
      />
      <AppText color="onSurfaceVariant" align="center">
        {message}
      </AppText>
    </Column>
  );
};

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'center', padding: 4 * SPACING },
});
