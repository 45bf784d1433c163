import type { FC } from 'react';
import { useState } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { zodResolver } from '@hookform/resolvers/zod';
import { z } from 'zod';

import { parseRecoveryCode } from '@sonnensoll/core/account';

import { TextField } from '@/components/forms/TextField';
import { Screen } from '@/components/layout/Screen';
import { StepIntro } from '@/components/layout/StepIntro';
import { AppButton } from '@/components/styled/AppButton';
import { ErrorNotice } from '@/components/styled/ErrorNotice';
import { ListRow } from '@/components/styled/ListRow';
import { useAccountOperation } from '@/hooks/useAccountOperation';

import { DiscardBackupDialog } from './DiscardBackupDialog';

export interface RestoreCodeStepProps {
  /** If it rejects, this step shows the error. */
  onSubmit: (recoveryCode: string) => Promise<void>;
  /** Set if the backup is the account's, which the owner may discard. */
  onDiscarded?: () => void;
}

export const RestoreCodeStep: FC<RestoreCodeStepProps> = ({
  onSubmit,
  onDiscarded,
}) => {
  const { t } = useTranslation();
  const { isRunning, errorText, runOperation } = useAccountOperation();
  const [isDiscarding, setIsDiscarding] = useState(false);
  const codeFieldSchema = z
    .string()
    .transform(parseRecoveryCode)
    .pipe(z.string(t('backup.codeEntry.malformed')));
  const form = useForm({
    resolver: zodResolver(z.object({ recoveryCode: codeFieldSchema })),
    defaultValues: { recoveryCode: '' },
  });
  const submitCode = form.handleSubmit(({ recoveryCode }) =>
    runOperation(() => onSubmit(recoveryCode)),
  );

  return (
    <Screen
      title={t('backup.restore.action')}
      isNarrow
      footer={
        <AppButton
          label={t('backup.codeEntry.submit')}
          isLoading={isRunning}
          onPress={submitCode}
        />
      }
    >
      <StepIntro
        icon="key"
        title={t('backup.codeEntry.title')}
        message={t('backup.codeEntry.message')}
      />
      <FormProvider {...form}>
        <TextField
          name="recoveryCode"
          label={t('backup.code.label')}
          hint={t('backup.codeEntry.hint')}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          onSubmitEditing={() => void submitCode()}
        />
      </FormProvider>
      <ErrorNotice errorText={errorText} />
      {onDiscarded && (
        <ListRow
          icon="help"
          title={t('backup.codeEntry.lost')}
          description={t('backup.codeEntry.lostSummary')}
          onPress={() => setIsDiscarding(true)}
        />
      )}
      {onDiscarded && isDiscarding && (
        <DiscardBackupDialog
          onDiscarded={onDiscarded}
          onDismiss={() => setIsDiscarding(false)}
        />
      )}
    </Screen>
  );
};
