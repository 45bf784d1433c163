import type { FC } from 'react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { PvSystem } from '@sonnensoll/core/system';

import { NumberDialog } from '@/components/modals/NumberDialog';
import { AppButton } from '@/components/styled/AppButton';
import { ListRow } from '@/components/styled/ListRow';
import { useFormatter } from '@/hooks/useFormatter';
import { useStoreDispatch } from '@/hooks/useStoreDispatch';
import { saveSystem } from '@/tasks/systems';
import { trySave } from '@/utils/toast';

export interface PurchasePriceRowProps {
  system: PvSystem;
}

const RULES = { min: 1, max: 5_000_000, unit: '€' };

export const PurchasePriceRow: FC<PurchasePriceRowProps> = ({ system }) => {
  const { t } = useTranslation();
  const { formatEur } = useFormatter();
  const dispatch = useStoreDispatch();
  const [isEditing, setIsEditing] = useState(false);
  const priceEur = system.purchasePriceEur;

  const savePrice = (purchasePriceEur?: number): Promise<boolean> => {
    setIsEditing(false);
    return trySave(() => dispatch(saveSystem({ ...system, purchasePriceEur })));
  };

  return (
    <>
      <ListRow
        icon="chart-line"
        title={t('history.purchasePrice.title')}
        description={
          priceEur === undefined
            ? t('history.purchasePrice.unset')
            : formatEur(priceEur)
        }
        onPress={() => setIsEditing(true)}
      />
      {isEditing && (
        <NumberDialog
          title={t('history.purchasePrice.title')}
          message={t('history.purchasePrice.message')}
          value={priceEur}
          rules={RULES}
          onSave={savePrice}
          onDismiss={() => setIsEditing(false)}
        >
          {priceEur !== undefined && (
            <AppButton
              mode="destructive"
              label={t('history.purchasePrice.remove')}
              onPress={() => savePrice(undefined)}
            />
          )}
        </NumberDialog>
      )}
    </>
  );
};
