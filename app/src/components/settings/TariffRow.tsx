import type { FC } from 'react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { PriceSchedule, Tariffs } from '@sonnensoll/core/prices';
import { getPriceEurPerKwh } from '@sonnensoll/core/prices';
import type { PvSystem } from '@sonnensoll/core/system';

import { PriceDialog } from '@/components/modals/PriceDialog';
import { AppButton } from '@/components/styled/AppButton';
import { ListRow } from '@/components/styled/ListRow';
import { useFormatter } from '@/hooks/useFormatter';
import { useStoreDispatch } from '@/hooks/useStoreDispatch';
import { useStoreSelector } from '@/hooks/useStoreSelector';
import { useToday } from '@/hooks/useToday';
import { DEFAULT_PREFERENCES } from '@/slices/preferences';
import { savePreferences } from '@/tasks/savePreferences';
import { saveSystem } from '@/tasks/systems';
import { trySave } from '@/utils/toast';

export interface TariffRowProps {
  kind: keyof Tariffs;
  /** Edits this system's own tariff instead of the one in the settings. */
  system?: PvSystem;
}

export const TariffRow: FC<TariffRowProps> = ({ kind, system }) => {
  const { t } = useTranslation();
  const { formatQuantity } = useFormatter();
  const dispatch = useStoreDispatch();
  const today = useToday();
  const sharedTariffs = useStoreSelector(state => state.preferences.tariffs);
  const [isEditing, setIsEditing] = useState(false);

  const ownSchedule = system?.tariffs?.[kind];
  const schedule = ownSchedule ?? sharedTariffs[kind];
  const isInherited = system !== undefined && ownSchedule === undefined;
  const isPreset =
    schedule.changes.length === 0 &&
    schedule.initialEurPerKwh ===
      DEFAULT_PREFERENCES.tariffs[kind].initialEurPerKwh;
  const title = t(`settings.tariffs.${kind}.title`);
  const price = formatQuantity(getPriceEurPerKwh(schedule, today), '€/kWh', 4);

  const saveSchedule = async (
    newSchedule: PriceSchedule | undefined,
  ): Promise<void> => {
    const task = system
      ? saveSystem({
          ...system,
          tariffs: { ...system.tariffs, [kind]: newSchedule },
        })
      : savePreferences({ tariffs: { ...sharedTariffs, [kind]: newSchedule } });
    setIsEditing(false);
    await trySave(() => dispatch(task));
  };

  return (
    <>
      <ListRow
        icon={kind === 'electricity' ? 'euro' : 'pylon'}
        title={title}
        description={
          isInherited ? t('settings.tariffs.inherited', { price }) : price
        }
        onPress={() => setIsEditing(true)}
      />
      {isEditing && (
        <PriceDialog
          title={title}
          message={t(`settings.tariffs.${kind}.message`)}
          schedule={schedule}
          // A price that the owner never chose has no past worth keeping.
          suggestedFromDate={isPreset || isInherited ? undefined : today}
          onSave={saveSchedule}
          onDismiss={() => setIsEditing(false)}
        >
          {ownSchedule && (
            <AppButton
              mode="text"
              label={t('settings.tariffs.useShared')}
              onPress={() => saveSchedule(undefined)}
            />
          )}
        </PriceDialog>
      )}
    </>
  );
};
