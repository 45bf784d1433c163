import type { FC } from 'react';
import { useTranslation } from 'react-i18next';

import { FlashList } from '@shopify/flash-list';

import { Screen } from '@/components/layout/Screen';
import { ListRow } from '@/components/styled/ListRow';
import { RowSeparator } from '@/components/styled/RowSeparator';

import dependencyLicenses from './dependencyLicenses.json';

export const SoftwareLicensesScreen: FC = () => {
  const { t } = useTranslation();
  return (
    <Screen isNarrow hasOwnScrolling title={t('settings.sources.licenses')}>
      <FlashList
        data={Object.entries(dependencyLicenses)}
        keyExtractor={([name]) => name}
        ItemSeparatorComponent={RowSeparator}
        renderItem={({ item: [name, license] }) => (
          <ListRow title={name} description={license} />
        )}
      />
    </Screen>
  );
};
