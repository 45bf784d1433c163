import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';

import type { PvSystem } from '@sonnensoll/core/system';

import { NoticeCard } from '@/components/styled/NoticeCard';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { useStoreSelector } from '@/hooks/useStoreSelector';
import { selectSystems } from '@/selectors/state';
import type { StoreState } from '@/store';
import { getFaceKey } from '@/utils/getFaceKey';

const selectSystemsOverSea = (state: StoreState): PvSystem[] =>
  selectSystems(state).filter(system =>
    state.status.overSeaFaceKeys.some(faceKey =>
      system.faces.some(face => getFaceKey(system, face) === faceKey),
    ),
  );

export const OverSeaNotices: FC = () => {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const systems = useStoreSelector(selectSystemsOverSea, shallowEqual);
  return systems.map(({ id, name }) => (
    <NoticeCard
      key={id}
      tone="error"
      icon="map-marker"
      title={t('common.locationOverSea.title', { name })}
      message={t('common.locationOverSea.message')}
      onPress={() =>
        navigation.navigate('SystemWizard', { systemId: id, step: 'address' })
      }
    />
  ));
};
