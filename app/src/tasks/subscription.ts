import { NO_ENTITLEMENT } from '@sonnensoll/core/subscription';

import { entitlementReceived } from '@/slices/entitlement';
import type { Task } from '@/store';

export const refreshEntitlement =
  (): Task =>
  async (dispatch, _getState, { services }) => {
    const entitlement = await services.billing?.getEntitlement();
    dispatch(entitlementReceived(entitlement ?? NO_ENTITLEMENT));
  };
