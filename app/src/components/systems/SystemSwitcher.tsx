import type { FC } from 'react';
import { useTranslation } from 'react-i18next';

import { ChipSelect } from '@/components/forms/ChipSelect';
import { useStoreDispatch } from '@/hooks/useStoreDispatch';
import { useStoreSelector } from '@/hooks/useStoreSelector';
import { systemSelected } from '@/slices/systems';

export const SystemSwitcher: FC = () => {
  const { t } = useTranslation();
  const dispatch = useStoreDispatch();
  const { list: systems, selectedId } = useStoreSelector(
    state => state.systems,
  );
  return (
    systems.length > 1 && (
      <ChipSelect
        label={t('systems.switcher')}
        options={[
          { value: null, label: t('systems.all') },
          ...systems.map(({ id, name }) => ({ value: id, label: name })),
        ]}
        value={selectedId}
        onChange={systemId => dispatch(systemSelected(systemId))}
      />
    )
  );
};
