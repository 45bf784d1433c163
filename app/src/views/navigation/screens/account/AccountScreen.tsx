import type { FC } from 'react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { AccountDeletion } from '@sonnensoll/core/account';

import { AccountRow } from '@/components/account/AccountRow';
import { DeleteAccountDialog } from '@/components/account/DeleteAccountDialog';
import { CenteredState } from '@/components/layout/CenteredState';
import { Screen } from '@/components/layout/Screen';
import { ConfirmDialog } from '@/components/modals/ConfirmDialog';
import { ListRow } from '@/components/styled/ListRow';
import { ListSection } from '@/components/styled/ListSection';
import { useStoreDispatch } from '@/hooks/useStoreDispatch';
import { useStoreSelector } from '@/hooks/useStoreSelector';
import { selectAccount } from '@/selectors/account';
import { signOut } from '@/tasks/account/session';
import type { ScreenProps } from '@/types/navigation';
import { trySave } from '@/utils/toast';

export const AccountScreen: FC<ScreenProps<'Account'>> = ({ navigation }) => {
  const { t } = useTranslation();
  const dispatch = useStoreDispatch();
  const account = useStoreSelector(selectAccount);
  const [openDialog, setOpenDialog] = useState<'signOut' | 'delete'>();
  const [deletion, setDeletion] = useState<AccountDeletion>();
  const closeDialog = (): void => setOpenDialog(undefined);
  const closeScreen = (): void => navigation.goBack();

  if (deletion) {
    return (
      <Screen title={t('account.title')}>
        <CenteredState
          icon="check-circle"
          title={t('account.deleted.title')}
          message={t(
            deletion.requiresManualAppleRevocation
              ? 'account.deleted.revokeApple'
              : 'account.deleted.message',
          )}
          action={{ label: t('common.close'), onPress: closeScreen }}
        />
      </Screen>
    );
  }
  return (
    <Screen title={t('account.title')} isNarrow>
      {account ? (
        <>
          <ListRow
            icon="account"
            title={account.email ?? t('account.title')}
            description={t(`account.providers.${account.provider}`)}
          />
          <ListSection title={t('account.manage')}>
            <ListRow
              icon="logout"
              title={t('account.signOut.action')}
              description={t('account.signOut.summary')}
              onPress={() => setOpenDialog('signOut')}
            />
            <ListRow
              icon="delete"
              iconColor="error"
              title={t('account.delete.action')}
              description={t('account.delete.summary')}
              onPress={() => setOpenDialog('delete')}
            />
          </ListSection>
        </>
      ) : (
        <AccountRow />
      )}
      {openDialog === 'signOut' && (
        <ConfirmDialog
          title={t('account.signOut.title')}
          message={t('account.signOut.message')}
          confirmLabel={t('account.signOut.action')}
          onDismiss={closeDialog}
          onConfirm={() => {
            closeScreen();
            return trySave(() => dispatch(signOut()));
          }}
        />
      )}
      {openDialog === 'delete' && (
        <DeleteAccountDialog onDeleted={setDeletion} onDismiss={closeDialog} />
      )}
    </Screen>
  );
};
