import * as Location from 'expo-location';

import type { LocationProvider } from '@/types/services';
import { logger } from '@/utils/logger';

export const deviceLocation: LocationProvider = {
  getPosition: async () => {
    try {
      const { granted } = await Location.requestForegroundPermissionsAsync();
      if (!granted) {
        return 'denied';
      }
      const { coords } = await Location.getCurrentPositionAsync({
        accuracy: Location.Accuracy.High,
      });
      return {
        lat: coords.latitude,
        lon: coords.longitude,
        accuracyM: coords.accuracy,
      };
    } catch (error) {
      logger.warn('device position is unavailable', error);
      return 'unavailable';
    }
  },
};
