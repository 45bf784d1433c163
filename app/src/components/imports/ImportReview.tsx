import type { FC } from 'react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { usePreventRemove } from '@react-navigation/native';

import type { PvSystem } from '@sonnensoll/core/system';

import { Screen } from '@/components/layout/Screen';
import { ConfirmDialog } from '@/components/modals/ConfirmDialog';
import type { AppButtonProps } from '@/components/styled/AppButton';
import { AppButton } from '@/components/styled/AppButton';
import { AppIconButton } from '@/components/styled/AppIconButton';
import { ListRow } from '@/components/styled/ListRow';

import { DraftDetails } from './DraftDetails';
import { DraftList } from './DraftList';
import { ImportProgress } from './ImportProgress';
import type { ImportDrafts } from './useImportDrafts';

export interface ImportReviewProps {
  system: PvSystem;
  drafts: ImportDrafts;
}

/** The preview of the picked files: a list of several, or the details of one. */
export const ImportReview: FC<ImportReviewProps> = ({ system, drafts }) => {
  const { t } = useTranslation();
  const [selectedId, setSelectedId] = useState<number>();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const { reviews, progress } = drafts;
  const isBusy = progress !== undefined;
  const hasList = reviews.length > 1;
  const selected = hasList
    ? reviews.find(({ draft }) => draft.id === selectedId)
    : reviews[0];
  const readyCount = reviews.filter(({ status }) => status === 'ready').length;
  const hasImportableFile =
    readyCount > 0 || reviews.some(({ status }) => status === 'question');
  const showList = (): void => setSelectedId(undefined);

  usePreventRemove(true, () => {
    if (hasList && selected) {
      showList();
    } else if (hasImportableFile) {
      setIsConfirmingDiscard(true);
    } else {
      drafts.discardDrafts();
    }
  });

  const getMainAction = (): AppButtonProps => {
    if (hasList && selected) {
      return { mode: 'tonal', label: t('imports.showList'), onPress: showList };
    }
    if (!hasImportableFile) {
      return { label: t('imports.pickOthers'), onPress: drafts.pickFiles };
    }
    return {
      label:
        hasList && drafts.canImport
          ? t('imports.importFiles', { count: readyCount })
          : t('imports.import'),
      isDisabled: !drafts.canImport,
      onPress: drafts.importReadyDrafts,
    };
  };

  return (
    <Screen
      isNarrow={!selected}
      hasOwnScrolling={!selected}
      title={t('imports.previewTitle')}
      subtitle={system.name}
      footer={
        <>
          {isBusy && <ImportProgress fraction={progress} />}
          <AppButton {...getMainAction()} isLoading={isBusy} />
        </>
      }
    >
      {selected ? (
        <>
          <ListRow
            icon="document"
            title={selected.fileName}
            trailing={
              <AppIconButton
                icon="close"
                label={t('imports.removeFile')}
                isDisabled={isBusy}
                onPress={() => drafts.removeDraft(selected.draft)}
              />
            }
          />
          <DraftDetails review={selected} onEdit={drafts.editDraft} />
        </>
      ) : (
        <DraftList drafts={drafts} onSelect={setSelectedId} />
      )}
      {isConfirmingDiscard && !isBusy && (
        <ConfirmDialog
          isDestructive
          title={t('imports.discard.title')}
          message={t('imports.discard.message')}
          confirmLabel={t('common.discard.confirm')}
          onConfirm={drafts.discardDrafts}
          onDismiss={() => setIsConfirmingDiscard(false)}
        />
      )}
    </Screen>
  );
};
