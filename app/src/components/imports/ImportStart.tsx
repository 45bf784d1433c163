import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { PvSystem } from '@sonnensoll/core/system';

import { ChipSelect } from '@/components/forms/ChipSelect';
import { Screen } from '@/components/layout/Screen';
import { AppButton } from '@/components/styled/AppButton';
import { ListRow } from '@/components/styled/ListRow';
import { ListSection } from '@/components/styled/ListSection';
import { NoticeCard } from '@/components/styled/NoticeCard';
import { Column } from '@/components/styled/primitives';
import { useFormatter } from '@/hooks/useFormatter';
import { useSeriesReader } from '@/hooks/useSeriesReader';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { useStoreSelector } from '@/hooks/useStoreSelector';
import { listYieldImports } from '@/selectors/importSource';
import { selectSystems } from '@/selectors/state';
import { SPACING } from '@/theme/dimensions';

import { ImportInstructions } from './ImportInstructions';
import { ImportList } from './ImportList';
import { describeSpans } from './importTexts';
import type { ImportDrafts } from './useImportDrafts';

export interface ImportStartProps {
  system: PvSystem;
  drafts: ImportDrafts;
}

/** Offers files and typed months, above the imports so far. */
export const ImportStart: FC<ImportStartProps> = ({ system, drafts }) => {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const navigation = useStackNavigation();
  const systems = useStoreSelector(selectSystems);
  const imports = listYieldImports(useSeriesReader(), system.id);
  const newIds = new Set(drafts.newImports.map(({ importId }) => importId));
  const newImports = imports.filter(({ importId }) => newIds.has(importId));

  const header = (
    <Column style={styles.header}>
      {systems.length > 1 && (
        <ChipSelect
          label={t('systems.switcher')}
          options={systems.map(({ id, name }) => ({ value: id, label: name }))}
          value={system.id}
          onChange={systemId => navigation.setParams({ systemId })}
        />
      )}
      {newImports.length > 0 ? (
        <NoticeCard
          tone="success"
          icon="check-circle"
          title={t('imports.success.title')}
          message={t('imports.success.message', {
            summary: describeSpans(newImports, formatter),
          })}
          onPress={() => navigation.popTo('Tabs', { screen: 'History' })}
        />
      ) : (
        <ImportInstructions />
      )}
      <ListRow
        icon="pencil"
        title={t('imports.typed.action')}
        description={t('imports.typed.description')}
        onPress={() =>
          navigation.navigate('TypedMonths', { systemId: system.id })
        }
      />
      {imports.length > 0 && <ListSection title={t('imports.listTitle')} />}
    </Column>
  );

  return (
    <Screen
      isNarrow
      hasOwnScrolling
      title={t('imports.title')}
      subtitle={system.name}
      footer={
        <AppButton
          icon="document"
          label={t('imports.pick')}
          onPress={drafts.pickFiles}
        />
      }
    >
      <ImportList systemId={system.id} imports={imports} header={header} />
    </Screen>
  );
};

const styles = StyleSheet.create({
  header: { paddingTop: SPACING, paddingBottom: SPACING / 2 },
});
