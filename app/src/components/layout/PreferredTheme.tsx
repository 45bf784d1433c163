import type { FC, PropsWithChildren } from 'react';
import { useEffect } from 'react';

import { useRuntime } from '@/hooks/useRuntime';
import { useStoreSelector } from '@/hooks/useStoreSelector';

import { ThemedRoot } from './ThemedRoot';

export const PreferredTheme: FC<PropsWithChildren> = ({ children }) => {
  const colorScheme = useStoreSelector(state => state.preferences.colorScheme);
  const { services } = useRuntime();
  useEffect(() => {
    services.setColorScheme(colorScheme);
  }, [services, colorScheme]);
  return <ThemedRoot colorScheme={colorScheme}>{children}</ThemedRoot>;
};
