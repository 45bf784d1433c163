import type { FC } from 'react';
import { useTranslation } from 'react-i18next';

import { ALERT_FEATURES } from '@sonnensoll/core/alerts';
import {
  FEATURE_TIERS,
  isFeatureUnlocked,
} from '@sonnensoll/core/subscription';

import { SwitchRow } from '@/components/forms/SwitchRow';
import { ListRow } from '@/components/styled/ListRow';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { useStoreDispatch } from '@/hooks/useStoreDispatch';
import { useStoreSelector } from '@/hooks/useStoreSelector';
import { selectTier } from '@/selectors/state';
import { requestNotificationPermission } from '@/tasks/alerts/permission';
import { savePreferences } from '@/tasks/savePreferences';
import type { NotificationKind } from '@/types/notifications';
import { trySave } from '@/utils/toast';

export interface NotificationSwitchProps {
  kind: NotificationKind;
}

/** A locked kind leads to the paywall instead. */
export const NotificationSwitch: FC<NotificationSwitchProps> = ({ kind }) => {
  const { t } = useTranslation();
  const dispatch = useStoreDispatch();
  const navigation = useStackNavigation();
  const tier = useStoreSelector(selectTier);
  const settings = useStoreSelector(state => state.preferences.notifications);
  const title = t(`alerts.settings.kinds.${kind}.title`);
  const feature = kind === 'meterReminder' ? undefined : ALERT_FEATURES[kind];

  const saveSetting = async (isOn: boolean): Promise<void> => {
    await trySave(() =>
      dispatch(
        savePreferences({ notifications: { ...settings, [kind]: isOn } }),
      ),
    );
    if (isOn) {
      await dispatch(requestNotificationPermission());
    }
  };

  return feature && !isFeatureUnlocked(feature, tier) ? (
    <ListRow
      icon="lock"
      title={title}
      description={t('subscription.unlockWith', {
        tier: t(`subscription.tiers.${FEATURE_TIERS[feature]}`),
      })}
      onPress={() => navigation.navigate('Paywall', { feature })}
    />
  ) : (
    <SwitchRow
      title={title}
      description={t(`alerts.settings.kinds.${kind}.description`)}
      value={settings[kind]}
      onChange={saveSetting}
    />
  );
};
