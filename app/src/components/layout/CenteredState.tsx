import type { FC, PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/icons/Icon';
import type { IconName } from '@/components/icons/iconPaths';
import type { AppButtonProps } from '@/components/styled/AppButton';
import { AppButton } from '@/components/styled/AppButton';
import { AppText } from '@/components/styled/AppText';
import { Column } from '@/components/styled/primitives';
import { useAppTheme } from '@/hooks/useAppTheme';
import { SPACING } from '@/theme/dimensions';

export interface CenteredStateProps extends PropsWithChildren {
  icon: IconName;
  title: string;
  message: string;
  action?: AppButtonProps;
}

/** An empty, offline or error state that says what to do next. */
export const CenteredState: FC<CenteredStateProps> = ({
  icon,
  title,
  message,
  action,
  children,
}) => {
  const { colors } = useAppTheme();
  return (
    <Column style={styles.container}>
      <View style={[styles.disc, { backgroundColor: colors.primaryContainer }]}>
        <Icon name={icon} size={48} color={colors.onPrimaryContainer} />
      </View>
      <AppText role="heading" variant="headlineSmall" align="center">
        {title}
      </AppText>
      <AppText variant="bodyLarge" color="onSurfaceVariant" align="center">
        {message}
      </AppText>
      {action && <AppButton {...action} />}
      {children}
    </Column>
  );
};

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    width: '100%',
    maxWidth: 420,
    padding: 2 * SPACING,
  },
  disc: { padding: 3 * SPACING, borderRadius: 6 * SPACING },
});
