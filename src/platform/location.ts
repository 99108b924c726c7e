import Geolocation from '@react-native-community/geolocation';
import { Linking, Platform } from 'react-native';
import type { Location } from '../core/ports/device';
import { currentPosition } from './currentPosition';

const getPosition: typeof Geolocation.getCurrentPosition = (found, failed, options) => {
  Geolocation.setRNConfiguration({
    // The rough attempt follows the precise one. Android would put the question again to one who has just answered it.
    skipPermissionRequests: !options?.enableHighAccuracy,
    authorizationLevel: 'whenInUse',
    enableBackgroundLocationUpdates: false,
    locationProvider: 'android',
  });
  Geolocation.getCurrentPosition(found, failed, options);
};

export const location: Location = {
  current: () => currentPosition(getPosition, Platform.OS === 'android' ? 'ellipsoid' : 'sea'),
  openSettings: () => void Linking.openSettings(),
};
