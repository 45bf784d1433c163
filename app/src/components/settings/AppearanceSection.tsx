import type { FC } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoiceRow } from '@/components/forms/ChoiceRow';
import { ListSection } from '@/components/styled/ListSection';
import { useStoreDispatch } from '@/hooks/useStoreDispatch';
import { useStoreSelector } from '@/hooks/useStoreSelector';
import { preferencesChanged, preferencesSchema } from '@/slices/preferences';

export const AppearanceSection: FC = () => {
  const { t } = useTranslation();
  const dispatch = useStoreDispatch();
  const preferences = useStoreSelector(state => state.preferences);
  const { shape } = preferencesSchema;
  return (
    <ListSection title={t('settings.appearance')}>
      <ChoiceRow
        icon="globe"
        label={t('settings.language.title')}
        options={shape.language.options.map(value => ({
          value,
          label: t(`settings.language.${value}`),
        }))}
        value={preferences.language}
        onChange={language => dispatch(preferencesChanged({ language }))}
      />
      <ChoiceRow
        icon="contrast"
        label={t('settings.colorScheme.title')}
        options={shape.colorScheme.options.map(value => ({
          value,
          label: t(`settings.colorScheme.${value}`),
        }))}
        value={preferences.colorScheme}
        onChange={colorScheme => dispatch(preferencesChanged({ colorScheme }))}
      />
    </ListSection>
  );
};
