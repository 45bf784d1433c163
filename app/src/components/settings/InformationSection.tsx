import type { FC } from 'react';
import { useTranslation } from 'react-i18next';

import Constants from 'expo-constants';

import type { IconName } from '@/components/icons/iconPaths';
import { ListRow } from '@/components/styled/ListRow';
import { ListSection } from '@/components/styled/ListSection';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import type { ArticleName } from '@/types/navigation';

const ARTICLES: [ArticleName, IconName][] = [
  ['help', 'help'],
  ['disclaimer', 'alert-triangle'],
  ['privacy', 'shield'],
  ['terms', 'document'],
];

export const InformationSection: FC = () => {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  return (
    <ListSection title={t('settings.information')}>
      {ARTICLES.map(([name, icon]) => (
        <ListRow
          key={name}
          icon={icon}
          title={t(`articles.${name}.title`)}
          description={t(`articles.${name}.summary`)}
          onPress={() => navigation.navigate('Article', { name })}
        />
      ))}
      <ListRow
        icon="database"
        title={t('settings.sources.title')}
        description={t('settings.sources.summary')}
        onPress={() => navigation.navigate('DataSources')}
      />
      <ListRow
        icon="search"
        title={t('settings.diagnostics.title')}
        description={t('settings.diagnostics.summary')}
        onPress={() => navigation.navigate('Diagnostics')}
      />
      <ListRow
        icon="info"
        title={t('common.appName')}
        description={t('settings.version', {
          version: Constants.expoConfig?.version,
        })}
      />
    </ListSection>
  );
};
