import type { FC } from 'react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getSelfUseShare } from '@sonnensoll/core/history';
import type { PvSystem } from '@sonnensoll/core/system';

import { NumberDialog } from '@/components/modals/NumberDialog';
import { ListRow } from '@/components/styled/ListRow';
import { useFormatter } from '@/hooks/useFormatter';
import { useStoreDispatch } from '@/hooks/useStoreDispatch';
import { saveSystem } from '@/tasks/systems';
import { trySave } from '@/utils/toast';

export interface SelfUseShareRowProps {
  system: PvSystem;
}

const RULES = { min: 0, max: 100, unit: '%' };

export const SelfUseShareRow: FC<SelfUseShareRowProps> = ({ system }) => {
  const { t } = useTranslation();
  const { formatPercent } = useFormatter();
  const dispatch = useStoreDispatch();
  const [isEditing, setIsEditing] = useState(false);
  const sharePct = 100 * getSelfUseShare(system);

  const saveShare = (percent: number): Promise<boolean> =>
    trySave(() =>
      dispatch(saveSystem({ ...system, selfUseShare: percent / 100 })),
    );

  return (
    <>
      <ListRow
        icon="home"
        title={t('history.selfUseShare.title')}
        description={formatPercent(sharePct, 1)}
        onPress={() => setIsEditing(true)}
      />
      {isEditing && (
        <NumberDialog
          title={t('history.selfUseShare.title')}
          message={t('history.selfUseShare.message')}
          value={sharePct}
          rules={RULES}
          onSave={saveShare}
          onDismiss={() => setIsEditing(false)}
        />
      )}
    </>
  );
};
