import type { ViewProps } from 'react-native';

/**
 * Has TalkBack speak changes inside a view. Without `collapsable: false`, Fabric
 * flattens the view, and no native view contains the text.
 */
export const LIVE_REGION_PROPS = {
  'aria-live': 'polite',
  collapsable: false,
} as const satisfies ViewProps;
