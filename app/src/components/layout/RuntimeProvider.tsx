import type { FC, PropsWithChildren } from 'react';
import { useCallback, useEffect } from 'react';
import { Provider as StoreProvider } from 'react-redux';

import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';

import { RuntimeContext } from '@/api/RuntimeContext';
import { useAsyncValue } from '@/hooks/useAsyncValue';
import { getRuntime } from '@/runtime';
import { FONT_ASSETS } from '@/theme/fonts';
import type { AppServices } from '@/types/services';

import { PreferredTheme } from './PreferredTheme';
import { StartupError } from './StartupError';
import { ThemedRoot } from './ThemedRoot';

void SplashScreen.preventAutoHideAsync();

export interface RuntimeProviderProps extends PropsWithChildren {
  services: AppServices;
}

/** Keeps the splash screen up until the store is open and the fonts are loaded. */
export const RuntimeProvider: FC<RuntimeProviderProps> = ({
  services,
  children,
}) => {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const {
    value: runtime,
    error,
    isLoading,
    reload,
  } = useAsyncValue(useCallback(() => getRuntime(services), [services]));
  const isReady = !isLoading && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    if (isReady) {
      SplashScreen.hide();
    }
  }, [isReady]);

  const eraseAndReload = (): void => {
    services.storage.erase();
    reload();
  };

  if (!isReady) {
    return null;
  }
  if (!runtime) {
    return (
      <ThemedRoot colorScheme="system">
        <StartupError error={error} onRetry={reload} onErase={eraseAndReload} />
      </ThemedRoot>
    );
  }
  return (
    <RuntimeContext value={runtime}>
      <StoreProvider store={runtime.store}>
        <PreferredTheme>{children}</PreferredTheme>
      </StoreProvider>
    </RuntimeContext>
  );
};
