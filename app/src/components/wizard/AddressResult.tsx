import type { FC } from 'react';
import { useTranslation } from 'react-i18next';

import { FieldMessage } from '@/components/forms/FieldMessage';
import { NoticeCard } from '@/components/styled/NoticeCard';

import type { FormLocation } from './setupFields';

export interface AddressResultProps {
  precision: FormLocation['precision'];
  hasStreet: boolean;
}

/** Says how much of the typed address was found. */
export const AddressResult: FC<AddressResultProps> = ({
  precision,
  hasStreet,
}) => {
  const { t } = useTranslation();
  switch (precision) {
    case 'house':
      return (
        <NoticeCard
          tone="success"
          icon="home"
          message={t('wizard.address.result.house')}
        />
      );
    case 'nearby':
      return (
        <NoticeCard
          tone="warning"
          icon="map-marker"
          message={t('wizard.address.result.nearby')}
        />
      );
    case 'area':
      return (
        <FieldMessage
          hint={t(`wizard.address.result.${hasStreet ? 'street' : 'place'}`)}
        />
      );
  }
};
