import { statusChanged } from '@/slices/status';
import type { Task } from '@/store';

export const updateClock =
  (): Task<void> =>
  (dispatch, _getState, { services }) => {
    dispatch(statusChanged({ nowMs: services.clock.now() }));
  };
