import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BaseDialog } from '@/components/modals/BaseDialog';
import { AppButton } from '@/components/styled/AppButton';
import { ListRow } from '@/components/styled/ListRow';
import { Column } from '@/components/styled/primitives';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { useStoreSelector } from '@/hooks/useStoreSelector';
import { selectVisibleSystems } from '@/selectors/state';

/** Opens the meter entry. With several systems in view, it first asks for which. */
export const AddReadingButton = memo(() => {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const [isChoosing, setIsChoosing] = useState(false);
  const systems = useStoreSelector(selectVisibleSystems).filter(
    ({ source }) => source === 'manual',
  );
  const [firstSystem] = systems;
  if (!firstSystem) {
    return null;
  }

  const openEntry = (systemId: string): void => {
    setIsChoosing(false);
    navigation.navigate('MeterEntry', { systemId });
  };

  return (
    <>
      <AppButton
        mode="tonal"
        icon="plus"
        label={t('meter.add')}
        onPress={() =>
          systems.length > 1 ? setIsChoosing(true) : openEntry(firstSystem.id)
        }
      />
      {isChoosing && (
        <BaseDialog
          title={t('meter.chooseSystem')}
          onDismiss={() => setIsChoosing(false)}
        >
          <Column $gap={0.5}>
            {systems.map(({ id, name }) => (
              <ListRow
                key={id}
                icon="solar-panel"
                title={name}
                onPress={() => openEntry(id)}
              />
            ))}
          </Column>
        </BaseDialog>
      )}
    </>
  );
});
