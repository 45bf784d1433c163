import type { FC, ReactElement } from 'react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FlashList } from '@shopify/flash-list';

import { ConfirmDialog } from '@/components/modals/ConfirmDialog';
import { AppIconButton } from '@/components/styled/AppIconButton';
import { ListRow } from '@/components/styled/ListRow';
import { RowSeparator } from '@/components/styled/RowSeparator';
import { useFormatter } from '@/hooks/useFormatter';
import { useStoreDispatch } from '@/hooks/useStoreDispatch';
import type { YieldImport } from '@/storage/series/yieldImports';
import { undoYieldImport } from '@/tasks/yieldImports';
import { showToast, trySave } from '@/utils/toast';

import { describeSpans } from './importTexts';

export interface ImportListProps {
  systemId: string;
  imports: readonly YieldImport[];
  header: ReactElement;
}

/** The files imported so far, each of which can be undone. */
export const ImportList: FC<ImportListProps> = ({
  systemId,
  imports,
  header,
}) => {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const dispatch = useStoreDispatch();
  const [importToUndo, setImportToUndo] = useState<YieldImport>();

  const undoImport = async (record: YieldImport): Promise<void> => {
    if (await trySave(() => dispatch(undoYieldImport(systemId, record)))) {
      showToast(t('imports.undo.done'));
    }
  };

  return (
    <>
      <FlashList
        data={imports}
        keyExtractor={({ importId }) => String(importId)}
        // Otherwise a taller header would grow above the visible area.
        maintainVisibleContentPosition={{ disabled: true }}
        ItemSeparatorComponent={RowSeparator}
        ListHeaderComponent={header}
        renderItem={({ item }) => (
          <ListRow
            title={item.fileName}
            description={[
              describeSpans([item], formatter),
              t('imports.importedOn', {
                date: formatter.formatDate(item.importDate),
              }),
            ].join('\n')}
            trailing={
              <AppIconButton
                icon="delete"
                label={t('imports.undo.action', { fileName: item.fileName })}
                onPress={() => setImportToUndo(item)}
              />
            }
          />
        )}
      />
      {importToUndo && (
        <ConfirmDialog
          isDestructive
          title={t('imports.undo.title')}
          message={t('imports.undo.message', {
            fileName: importToUndo.fileName,
          })}
          confirmLabel={t('imports.undo.confirm')}
          onConfirm={() => undoImport(importToUndo)}
          onDismiss={() => setImportToUndo(undefined)}
        />
      )}
    </>
  );
};
