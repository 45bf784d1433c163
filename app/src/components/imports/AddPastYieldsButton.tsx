import type { FC } from 'react';
import { useTranslation } from 'react-i18next';

import { AppButton } from '@/components/styled/AppButton';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { useStoreSelector } from '@/hooks/useStoreSelector';
import { selectVisibleSystems } from '@/selectors/state';

/** Opens the import for the first system in view. That screen offers the others. */
export const AddPastYieldsButton: FC = () => {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const [system] = useStoreSelector(selectVisibleSystems);
  return (
    system && (
      <AppButton
        mode="tonal"
        icon="download"
        label={t('imports.add')}
        onPress={() =>
          navigation.navigate('YieldImport', { systemId: system.id })
        }
      />
    )
  );
};
