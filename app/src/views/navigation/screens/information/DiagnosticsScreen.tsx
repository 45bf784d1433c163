import type { FC } from 'react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CenteredState } from '@/components/layout/CenteredState';
import { Screen } from '@/components/layout/Screen';
import { AppButton } from '@/components/styled/AppButton';
import { AppText } from '@/components/styled/AppText';
import { Card } from '@/components/styled/primitives';
import { useRuntime } from '@/hooks/useRuntime';
import { listLogLines } from '@/utils/logger';
import { showToast } from '@/utils/toast';

export const DiagnosticsScreen: FC = () => {
  const { t } = useTranslation();
  const { files } = useRuntime().services;
  const [content] = useState(() => listLogLines().reverse().join('\n'));

  const shareLog = (): Promise<void> =>
    files
      .shareFile({
        fileName: 'sonnensoll-log.txt',
        mimeType: 'text/plain',
        content,
      })
      .catch(() => showToast(t('common.shareFailed')));

  return (
    <Screen
      title={t('settings.diagnostics.title')}
      footer={
        content !== '' && (
          <AppButton
            icon="share"
            label={t('settings.diagnostics.share')}
            onPress={shareLog}
          />
        )
      }
    >
      {content === '' ? (
        <CenteredState
          icon="check-circle"
          title={t('settings.diagnostics.emptyTitle')}
          message={t('settings.diagnostics.emptyMessage')}
        />
      ) : (
        <Card>
          <AppText selectable variant="bodySmall">
            {content}
          </AppText>
        </Card>
      )}
    </Screen>
  );
};
