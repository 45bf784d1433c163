import type { FC, PropsWithChildren } from 'react';

import { useStoreSelector } from '@/hooks/useStoreSelector';

import { ThemedRoot } from './ThemedRoot';

export const PreferredTheme: FC<PropsWithChildren> = ({ children }) => {
  const colorScheme = useStoreSelector(state => state.preferences.colorScheme);
  return <ThemedRoot colorScheme={colorScheme}>{children}</ThemedRoot>;
};
