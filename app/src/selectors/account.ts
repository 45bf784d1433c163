import type { Account } from '@sonnensoll/core/account';
import { SIGN_IN_LIFETIME_MINUTES } from '@sonnensoll/core/account';
import { MS_PER_MINUTE } from '@sonnensoll/core/calendar';

import type { PendingSignIn } from '@/slices/account';
import type { StoreState } from '@/store';

import { selectNowMs } from './state';

export const selectAccount = (state: StoreState): Account | null =>
  state.account.current;

export const selectIsSignedIn = (state: StoreState): boolean =>
  selectAccount(state) !== null;

/** The requested sign-in, while its code has not expired. */
export const selectOpenSignIn = (state: StoreState): PendingSignIn | null => {
  const { pendingSignIn } = state.account;
  const expiryCutoffMs =
    selectNowMs(state) - SIGN_IN_LIFETIME_MINUTES * MS_PER_MINUTE;
  return pendingSignIn && pendingSignIn.requestedAtMs > expiryCutoffMs
    ? pendingSignIn
    : null;
};
