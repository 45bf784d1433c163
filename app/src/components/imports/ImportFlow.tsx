import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { PvSystem } from '@sonnensoll/core/system';

import { LoadingState } from '@/components/layout/LoadingState';
import { Screen } from '@/components/layout/Screen';
import { SPACING } from '@/theme/dimensions';

import { ImportProgress } from './ImportProgress';
import { ImportReview } from './ImportReview';
import { ImportStart } from './ImportStart';
import { useImportDrafts } from './useImportDrafts';

export interface ImportFlowProps {
  system: PvSystem;
}

/** The steps share one route, since parsed files cannot be route parameters. */
export const ImportFlow: FC<ImportFlowProps> = ({ system }) => {
  const { t } = useTranslation();
  const drafts = useImportDrafts(system);
  if (drafts.reviews.length > 0) {
    return <ImportReview system={system} drafts={drafts} />;
  }
  if (drafts.progress === undefined) {
    return <ImportStart system={system} drafts={drafts} />;
  }
  // A workbook is parsed in one blocking step, during which only the native spinner moves.
  return (
    <Screen isNarrow title={t('imports.title')} subtitle={system.name}>
      <View style={styles.progress}>
        <LoadingState message={t('imports.reading')} />
        <ImportProgress fraction={drafts.progress} />
      </View>
    </Screen>
  );
};

const styles = StyleSheet.create({
  progress: { marginVertical: 'auto', paddingHorizontal: 4 * SPACING },
});
