import type { FC } from 'react';
import { useTranslation } from 'react-i18next';

import type { IconName } from '@/components/icons/iconPaths';
import { AppIconButton } from '@/components/styled/AppIconButton';
import { ListRow } from '@/components/styled/ListRow';
import { useStoreDispatch } from '@/hooks/useStoreDispatch';
import type { ExcusedRange } from '@/selectors/excusedRanges';
import type { ExcuseReason } from '@/storage/series/excusedDays';
import { setExcuseReason } from '@/tasks/alerts/setExcuseReason';
import { describePeriod } from '@/utils/alertTexts';
import { showToast, trySave } from '@/utils/toast';

export interface ExcusedRangeRowProps {
  systemId: string;
  range: ExcusedRange;
}

const REASON_ICONS: Record<ExcuseReason, IconName> = {
  snow: 'snow',
  roofWork: 'home',
  gridOperator: 'pylon',
  other: 'pause',
};

export const ExcusedRangeRow: FC<ExcusedRangeRowProps> = ({
  systemId,
  range,
}) => {
  const { t } = useTranslation();
  const dispatch = useStoreDispatch();
  const period = describePeriod(range);

  const undoExcuse = async (): Promise<void> => {
    if (
      await trySave(() =>
        dispatch(setExcuseReason([systemId], range, undefined)),
      )
    ) {
      showToast(t('alerts.excuse.undone'));
    }
  };

  return (
    <ListRow
      icon={REASON_ICONS[range.reason]}
      title={t(`alerts.excuse.reasons.${range.reason}`)}
      description={period}
      trailing={
        <AppIconButton
          icon="undo"
          label={t('alerts.excuse.undoRange', { period })}
          onPress={undoExcuse}
        />
      }
    />
  );
};
