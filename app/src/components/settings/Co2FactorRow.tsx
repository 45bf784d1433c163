import type { FC } from 'react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { NumberDialog } from '@/components/modals/NumberDialog';
import { ListRow } from '@/components/styled/ListRow';
import { useFormatter } from '@/hooks/useFormatter';
import { useStoreDispatch } from '@/hooks/useStoreDispatch';
import { useStoreSelector } from '@/hooks/useStoreSelector';
import { savePreferences } from '@/tasks/savePreferences';
import { trySave } from '@/utils/toast';

const RULES = { min: 0, max: 2, unit: 'kg/kWh' };

export const Co2FactorRow: FC = () => {
  const { t } = useTranslation();
  const { formatQuantity } = useFormatter();
  const dispatch = useStoreDispatch();
  const factor = useStoreSelector(state => state.preferences.co2KgPerKwh);
  const [isEditing, setIsEditing] = useState(false);
  return (
    <>
      <ListRow
        icon="leaf"
        title={t('settings.co2.title')}
        description={formatQuantity(factor, RULES.unit, 3)}
        onPress={() => setIsEditing(true)}
      />
      {isEditing && (
        <NumberDialog
          title={t('settings.co2.title')}
          message={t('settings.co2.message')}
          value={factor}
          rules={RULES}
          onSave={co2KgPerKwh =>
            trySave(() => dispatch(savePreferences({ co2KgPerKwh })))
          }
          onDismiss={() => setIsEditing(false)}
        />
      )}
    </>
  );
};
