import type { FC } from 'react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { RecoveryCodeDialog } from '@/components/backup/RecoveryCodeDialog';
import { SaveBackupFileRow } from '@/components/backup/SaveBackupFileRow';
import { SignedInBackup } from '@/components/backup/SignedInBackup';
import { SignedOutBackup } from '@/components/backup/SignedOutBackup';
import { FieldMessage } from '@/components/forms/FieldMessage';
import { Columns } from '@/components/layout/Columns';
import { Screen } from '@/components/layout/Screen';
import { ListRow } from '@/components/styled/ListRow';
import { ListSection } from '@/components/styled/ListSection';
import { useStoreSelector } from '@/hooks/useStoreSelector';
import { selectIsSignedIn } from '@/selectors/account';
import { selectSystems } from '@/selectors/state';
import type { ScreenProps } from '@/types/navigation';

export const BackupScreen: FC<ScreenProps<'Backup'>> = ({ navigation }) => {
  const { t } = useTranslation();
  const isSignedIn = useStoreSelector(selectIsSignedIn);
  const hasSystems = useStoreSelector(state => selectSystems(state).length > 0);
  const hasRecoveryCode = useStoreSelector(
    state => state.backup.recoveryCodeState !== 'none',
  );
  const [isShowingCode, setIsShowingCode] = useState(false);

  return (
    <Screen title={t('backup.title')}>
      <Columns
        start={
          isSignedIn ? (
            <SignedInBackup hasSystems={hasSystems} />
          ) : (
            <SignedOutBackup />
          )
        }
        end={
          <ListSection title={t('backup.sections.transfer')}>
            {hasRecoveryCode && (
              <ListRow
                icon="key"
                title={t('backup.code.show')}
                description={t('backup.code.summary')}
                onPress={() => setIsShowingCode(true)}
              />
            )}
            {hasSystems && <SaveBackupFileRow />}
            <ListRow
              icon="download"
              title={t('backup.restore.action')}
              description={t('backup.restore.summary')}
              onPress={() => navigation.navigate('Restore')}
            />
            <FieldMessage hint={t('backup.scope')} />
          </ListSection>
        }
      />
      {isShowingCode && (
        <RecoveryCodeDialog onDismiss={() => setIsShowingCode(false)} />
      )}
    </Screen>
  );
};
