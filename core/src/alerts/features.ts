import type { Feature } from '../subscription';
import type { AlertType } from './alert';

/** The feature that a subscription must include for each type of alert. */
export const ALERT_FEATURES: Record<AlertType, Feature> = {
  underperform: 'outageAlerts',
  noContact: 'outageAlerts',
  stringFail: 'strings',
  stringLow: 'strings',
  bypass: 'strings',
  batteryToGrid: 'batteryCheck',
};
