import Geolocation from '@react-native-community/geolocation';
import { Linking } from 'react-native';
import type { Location } from '../core/ports/device';
import { currentPosition } from './currentPosition';

Geolocation.setRNConfiguration({
  skipPermissionRequests: false,
  authorizationLevel: 'whenInUse',
  enableBackgroundLocationUpdates: false,
  locationProvider: 'android',
});

export const location: Location = {
  current: () => currentPosition(Geolocation),
  openSettings: () => void Linking.openSettings(),
};
