import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

import { i18n } from '@/translations/i18n';

import { logger } from './logger';

export const showToast = (message: string): void => {
  Toast.show({ type: 'message', text1: message });
  AccessibilityInfo.announceForAccessibility(message);
};

/** Runs `save`, tells the owner if it fails, and returns whether it succeeded. */
export const trySave = async (save: () => unknown): Promise<boolean> => {
  try {
    await save();
    return true;
  } catch (error) {
    logger.error('save failed', error);
    showToast(i18n.t('common.saveFailed'));
    return false;
  }
};
