import type { ComponentProps, FC, PropsWithChildren } from 'react';
import { StyleSheet, useColorScheme, View } from 'react-native';
import { PaperProvider } from 'react-native-paper';

import { StatusBar } from 'expo-status-bar';
import { ThemeProvider } from 'styled-components/native';

import { Icon } from '@/components/icons/Icon';
import type { IconName } from '@/components/icons/iconPaths';
import type { Preferences } from '@/slices/preferences';
import { DARK_THEME, LIGHT_THEME } from '@/theme/themes';

export interface ThemedRootProps extends PropsWithChildren {
  colorScheme: Preferences['colorScheme'];
}

const PAPER_SETTINGS: ComponentProps<typeof PaperProvider>['settings'] = {
  icon: ({ name, size, color }) => (
    <Icon name={name as IconName} size={size} color={color} />
  ),
};

export const ThemedRoot: FC<ThemedRootProps> = ({ colorScheme, children }) => {
  const deviceScheme = useColorScheme();
  const isDark =
    (colorScheme === 'system' ? deviceScheme : colorScheme) === 'dark';
  const theme = isDark ? DARK_THEME : LIGHT_THEME;
  return (
    <ThemeProvider theme={theme}>
      <PaperProvider theme={theme} settings={PAPER_SETTINGS}>
        <StatusBar style={isDark ? 'light' : 'dark'} />
        <View
          style={[styles.root, { backgroundColor: theme.colors.background }]}
        >
          {children}
        </View>
      </PaperProvider>
    </ThemeProvider>
  );
};

const styles = StyleSheet.create({ root: { flex: 1 } });
