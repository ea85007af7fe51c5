import * as Location from 'expo-location';

import type { LocationAdapter } from '../location';

export const nativeLocation: LocationAdapter = {
  async getCurrentCoordinate() {
    if (!(await Location.requestForegroundPermissionsAsync()).granted) {
      return null;
    }
    const { coords } = await Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.High });
    return { lat: coords.latitude, lng: coords.longitude };
  },
};
