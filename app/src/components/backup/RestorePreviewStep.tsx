import type { FC } from 'react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SwitchRow } from '@/components/forms/SwitchRow';
import { Screen } from '@/components/layout/Screen';
import { StepIntro } from '@/components/layout/StepIntro';
import { AppButton } from '@/components/styled/AppButton';
import { ErrorNotice } from '@/components/styled/ErrorNotice';
import { NoticeCard } from '@/components/styled/NoticeCard';
import { TitledCard } from '@/components/styled/TitledCard';
import { useAccountOperation } from '@/hooks/useAccountOperation';
import { useFormatter } from '@/hooks/useFormatter';
import { useStoreDispatch } from '@/hooks/useStoreDispatch';
import { useStoreSelector } from '@/hooks/useStoreSelector';
import type { OpenedBackup } from '@/tasks/backup/restore';
import { restoreBackup } from '@/tasks/backup/restore';

import { PreviewLine } from './PreviewLine';
import { SystemPreviewCard } from './SystemPreviewCard';

export interface RestorePreviewStepProps {
  backup: OpenedBackup;
  onRestored: () => void;
}

export const RestorePreviewStep: FC<RestorePreviewStepProps> = ({
  backup,
  onRestored,
}) => {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatter();
  const dispatch = useStoreDispatch();
  const { isRunning, errorText, runOperation } = useAccountOperation();
  const { preview, contents, metadata } = backup;
  const wasEnabled = useStoreSelector(state => state.backup.isEnabled);
  // Data that is already on this phone is uploaded only by the owner's choice.
  const isPhoneEmpty =
    preview.localSystems.length === 0 &&
    preview.systems.every(({ isNew }) => isNew);
  const [isEnabled, setIsEnabled] = useState(wasEnabled || isPhoneEmpty);

  const applyBackup = async (): Promise<void> => {
    await dispatch(restoreBackup(backup, { isEnabled }));
    onRestored();
  };

  return (
    <Screen
      title={t('backup.restore.action')}
      isNarrow
      footer={
        <>
          <ErrorNotice errorText={errorText} />
          <AppButton
            label={t('backup.preview.confirm')}
            isLoading={isRunning}
            onPress={() => runOperation(applyBackup)}
          />
        </>
      }
    >
      <StepIntro
        icon="eye"
        title={t('backup.preview.title')}
        message={t('backup.preview.message', {
          time: formatDateTime(contents.createdAtMs),
        })}
      />
      {preview.systems.map(systemPreview => (
        <SystemPreviewCard key={systemPreview.system.id} {...systemPreview} />
      ))}
      {preview.localSystems.map(({ id, name }) => (
        <TitledCard key={id} title={name}>
          <PreviewLine kind="unchanged" text={t('backup.preview.localOnly')} />
        </TitledCard>
      ))}
      {(preview.addsPreferences || preview.hasDifferentPreferences) && (
        <TitledCard title={t('backup.preview.preferences.title')}>
          {preview.addsPreferences && (
            <PreviewLine
              kind="added"
              text={t('backup.preview.preferences.added')}
            />
          )}
          {preview.hasDifferentPreferences && (
            <PreviewLine
              kind="different"
              text={t('backup.preview.preferences.kept')}
            />
          )}
        </TitledCard>
      )}
      {backup.replacesRecoveryCode && (
        <NoticeCard
          tone="info"
          icon="key"
          message={t('backup.preview.replacesCode')}
        />
      )}
      {metadata && (
        <SwitchRow
          icon="refresh"
          title={t('backup.automatic.title')}
          description={t('backup.preview.takeOver')}
          value={isEnabled}
          isDisabled={isRunning}
          onChange={setIsEnabled}
        />
      )}
    </Screen>
  );
};
