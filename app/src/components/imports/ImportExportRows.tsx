import type { FC } from 'react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { PvSystem } from '@sonnensoll/core/system';

import { ListRow } from '@/components/styled/ListRow';
import { useSeriesReader } from '@/hooks/useSeriesReader';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { useStoreDispatch } from '@/hooks/useStoreDispatch';
import { listYieldImports } from '@/selectors/importSource';
import { getSystemHistory } from '@/selectors/systemHistory';
import { exportYields } from '@/tasks/exportYields';
import { showToast } from '@/utils/toast';

export interface ImportExportRowsProps {
  system: PvSystem;
}

export const ImportExportRows: FC<ImportExportRowsProps> = ({ system }) => {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const dispatch = useStoreDispatch();
  const readSeries = useSeriesReader();
  const [isExporting, setIsExporting] = useState(false);
  const importCount = listYieldImports(readSeries, system.id).length;
  const idleStatus = getSystemHistory(readSeries, system).yieldRange
    ? 'available'
    : 'empty';
  const exportStatus = isExporting ? 'running' : idleStatus;

  const shareYields = async (): Promise<void> => {
    setIsExporting(true);
    await dispatch(exportYields(system)).catch(() =>
      showToast(t('common.shareFailed')),
    );
    setIsExporting(false);
  };

  return (
    <>
      <ListRow
        icon="download"
        title={t('imports.title')}
        description={
          importCount > 0
            ? t('imports.importedFiles', { count: importCount })
            : t('imports.description')
        }
        onPress={() =>
          navigation.navigate('YieldImport', { systemId: system.id })
        }
      />
      <ListRow
        icon="share"
        title={t('imports.export.title')}
        description={t(`imports.export.${exportStatus}`)}
        onPress={exportStatus === 'available' ? shareYields : undefined}
      />
    </>
  );
};
