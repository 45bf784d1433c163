import type { FC } from 'react';

import { useAutomaticBackup } from '@/hooks/useAutomaticBackup';
import { useSignInLinks } from '@/hooks/useSignInLinks';

/** A component of its own, so that its state changes re-render no screen. */
export const AccountTriggers: FC = () => {
  useSignInLinks();
  useAutomaticBackup();
  return null;
};
