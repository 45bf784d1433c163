import { useEffect } from 'react';

import { parseSignInLink } from '@sonnensoll/core/account';

import { selectIsSignedIn } from '@/selectors/account';
import { completeMailSignIn } from '@/tasks/account/signIn';
import { i18n } from '@/translations/i18n';
import { getErrorText } from '@/utils/getErrorText';
import { showToast } from '@/utils/toast';

import { useRuntime } from './useRuntime';

/** Signs in when the link from the mail opens the app, on whatever screen. */
export const useSignInLinks = (): void => {
  const { store, services } = useRuntime();
  useEffect(
    () =>
      services.incomingLinks.subscribe(url => {
        const linkToken = parseSignInLink(url);
        if (linkToken !== null && !selectIsSignedIn(store.getState())) {
          store.dispatch(completeMailSignIn({ linkToken })).then(
            () => showToast(i18n.t('account.signIn.done')),
            (error: unknown) => showToast(getErrorText(error)),
          );
        }
      }),
    [store, services],
  );
};
