import Constants from 'expo-constants';

import type { AppServices } from '@/types/services';

import { createNativeServices } from './createNativeServices';

export const createProductionServices = (): AppServices => {
  const apiUrl: unknown = Constants.expoConfig?.extra?.apiUrl;
  if (typeof apiUrl !== 'string' || !apiUrl.startsWith('https://')) {
    throw new Error(
      `extra.apiUrl in app.json must be an HTTPS URL, but is "${String(apiUrl)}"`,
    );
  }
  return createNativeServices(apiUrl);
};
