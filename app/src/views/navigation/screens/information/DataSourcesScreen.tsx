import type { FC } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/layout/Screen';
import { AttributionSection } from '@/components/settings/AttributionSection';
import { ListRow } from '@/components/styled/ListRow';
import { ListSection } from '@/components/styled/ListSection';
import type { ScreenProps } from '@/types/navigation';

const SOURCES = [
  ['dwd', 'sun'],
  ['pvgis', 'solar-panel'],
] as const;

export const DataSourcesScreen: FC<ScreenProps<'DataSources'>> = ({
  navigation,
}) => {
  const { t } = useTranslation();
  return (
    <Screen isNarrow title={t('settings.sources.title')}>
      <ListSection title={t('settings.sources.data')}>
        {SOURCES.map(([name, icon]) => (
          <ListRow
            key={name}
            icon={icon}
            title={t(`settings.sources.${name}.title`)}
            description={t(`settings.sources.${name}.credit`)}
          />
        ))}
      </ListSection>
      <AttributionSection />
      <ListSection title={t('settings.sources.software')}>
        <ListRow
          icon="document"
          title={t('settings.sources.licenses')}
          onPress={() => navigation.navigate('SoftwareLicenses')}
        />
      </ListSection>
    </Screen>
  );
};
