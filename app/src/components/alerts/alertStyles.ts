import type { Alert, AlertType } from '@sonnensoll/core/alerts';

import type { IconName } from '@/components/icons/iconPaths';
import type { Tone } from '@/theme/tones';

interface AlertStyle {
  tone: Tone;
  icon: IconName;
}

/** These mean that a large part of the yield is being lost. */
const SEVERE_TYPES: readonly AlertType[] = ['underperform', 'stringFail'];

export const getAlertStyle = ({ status, type }: Alert): AlertStyle => {
  if (status === 'closed') {
    return { tone: 'success', icon: 'check-circle' };
  }
  if (status === 'withdrawn') {
    return { tone: 'info', icon: 'info' };
  }
  return SEVERE_TYPES.includes(type)
    ? { tone: 'error', icon: 'alert-octagon' }
    : { tone: 'warning', icon: 'alert-triangle' };
};
