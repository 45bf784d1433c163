import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { isAccountRequired } from '@sonnensoll/core/account';
import type { Entitlement, PaidTier } from '@sonnensoll/core/subscription';

import { selectTier } from '@/selectors/state';
import { entitlementReceived } from '@/slices/entitlement';
import type { Billing } from '@/types/billing';
import { logger } from '@/utils/logger';
import { showToast } from '@/utils/toast';

import { useRuntime } from './useRuntime';
import { useSignInGate } from './useSignInGate';

type Operation = PaidTier | 'restore';

export interface Purchases {
  pendingOperation: Operation | undefined;
  purchaseTier: (tier: PaidTier) => Promise<void>;
  restorePurchases: () => Promise<void>;
}

export const usePurchases = (
  billing: Billing,
  onPurchased?: () => void,
): Purchases => {
  const { t } = useTranslation();
  const { store } = useRuntime();
  const requireSignIn = useSignInGate();
  const [pendingOperation, setPendingOperation] = useState<Operation>();

  const runOperation = async (
    operation: Operation,
    requestEntitlement: () => Promise<Entitlement>,
  ): Promise<void> => {
    if (pendingOperation) {
      return;
    }
    setPendingOperation(operation);
    try {
      store.dispatch(entitlementReceived(await requestEntitlement()));
      const tier = selectTier(store.getState());
      if (tier === 'none') {
        showToast(t('subscription.nothingActive'));
      } else {
        showToast(
          t('subscription.activated', {
            tier: t(`subscription.tiers.${tier}`),
          }),
        );
        onPurchased?.();
      }
    } catch (error) {
      logger.warn(`billing operation "${operation}" failed`, error);
      showToast(t('subscription.failed'));
    } finally {
      setPendingOperation(undefined);
    }
  };

  return {
    pendingOperation,
    purchaseTier: async tier => {
      if (!isAccountRequired(tier) || (await requireSignIn('purchase'))) {
        await runOperation(tier, () => billing.purchase(tier));
      }
    },
    restorePurchases: () => runOperation('restore', () => billing.restore()),
  };
};
