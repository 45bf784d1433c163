import type { FC } from 'react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppButton } from '@/components/styled/AppButton';
import { AppText } from '@/components/styled/AppText';
import { ErrorNotice } from '@/components/styled/ErrorNotice';
import { Card, Column } from '@/components/styled/primitives';
import { useAccountOperation } from '@/hooks/useAccountOperation';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import { useRuntime } from '@/hooks/useRuntime';

export interface RecoveryCodeViewProps {
  recoveryCode: string;
}

export const RecoveryCodeView: FC<RecoveryCodeViewProps> = ({
  recoveryCode,
}) => {
  const { t } = useTranslation();
  const hasLargeText = useHasLargeText();
  const { clipboard, files } = useRuntime().services;
  const { errorText, runOperation } = useAccountOperation();
  // A toast would be hidden behind the dialog, so the button shows the result.
  const [isCopied, setIsCopied] = useState(false);
  const groups = recoveryCode.split('-');
  const spelledCode = groups.map(group => group.split('').join(' ')).join(', ');

  const copyCode = async (): Promise<void> => {
    await clipboard.copyText(recoveryCode);
    setIsCopied(true);
  };
  const shareCode = (): Promise<void> =>
    files.shareFile({
      fileName: t('backup.code.fileName'),
      mimeType: 'text/plain',
      content: t('backup.code.fileText', { recoveryCode }),
    });

  return (
    <Column $gap={0.5}>
      <Card
        $color="primaryContainer"
        $gap={0.5}
        accessible
        role="group"
        aria-label={`${t('backup.code.label')}: ${spelledCode}`}
        style={styles.wrappingRow}
      >
        {groups.map((group, index) => (
          <AppText
            key={index}
            variant="titleLarge"
            color="onPrimaryContainer"
            align="center"
            style={[styles.group, hasLargeText && styles.wideGroup]}
          >
            {group}
          </AppText>
        ))}
      </Card>
      <View style={styles.wrappingRow}>
        <AppButton
          mode="text"
          icon={isCopied ? 'check' : 'copy'}
          label={t(isCopied ? 'backup.code.copied' : 'backup.code.copy')}
          onPress={() => runOperation(copyCode)}
        />
        <AppButton
          mode="text"
          icon="share"
          label={t('common.save')}
          onPress={() => runOperation(shareCode)}
        />
      </View>
      <ErrorNotice errorText={errorText} />
    </Column>
  );
};

const styles = StyleSheet.create({
  wrappingRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
  },
  group: { minWidth: '31%', letterSpacing: 0.5 },
  wideGroup: { minWidth: '48%' },
});
