import {Linking, Platform} from 'react-native';
import Geolocation from 'react-native-geolocation-service';
import {
  checkLocationAccuracy,
  checkMultiple,
  openSettings,
  PERMISSIONS,
  requestMultiple,
} from 'react-native-permissions';
import type {LocationObstacle, LocationService} from './location.service';

// By the library's error code: permission, no position, settings not satisfied.
const obstacles: Record<number, LocationObstacle> = {
  1: 'blocked',
  2: 'off',
  5: 'off',
};

async function obstacleFrom(
  ask: typeof checkMultiple,
): Promise<LocationObstacle | null> {
  if (Platform.OS === 'ios') {
    const {LOCATION_WHEN_IN_USE} = PERMISSIONS.IOS;
    const status = (await ask([LOCATION_WHEN_IN_USE]))[LOCATION_WHEN_IN_USE];
    if (status === 'granted') {
      return (await checkLocationAccuracy()) === 'full' ? null : 'approximate';
    }
    if (status === 'denied') {
      return status;
    }
    // iOS reports Location Services switched off as a refusal. This call shows no prompt by now.
    return (await Geolocation.requestAuthorization('whenInUse')) === 'disabled'
      ? 'off'
      : 'blocked';
  }

  // Android 12 ignores a request for the fine permission alone.
  const {ACCESS_FINE_LOCATION: fine, ACCESS_COARSE_LOCATION: coarse} =
    PERMISSIONS.ANDROID;
  const statuses = await ask([fine, coarse]);
  if (statuses[fine] === 'granted') {
    return null;
  }
  if (statuses[coarse] === 'granted') {
    return 'approximate';
  }
  return statuses[fine] === 'denied' ? 'denied' : 'blocked';
}

export const gpsLocation: LocationService = {
  check: () => obstacleFrom(checkMultiple),
  request: () => obstacleFrom(requestMultiple),

  watch(onFix, onObstacle) {
    const id = Geolocation.watchPosition(
      ({coords, timestamp, mocked = false}) =>
        onFix({
          lat: coords.latitude,
          lng: coords.longitude,
          accuracyM: coords.accuracy,
          at: timestamp,
          mocked,
        }),
      ({code, message}) => {
        // iOS gives the same code while it merely has no fix yet.
        const isSearching =
          Platform.OS === 'ios' &&
          code === 2 &&
          !message.includes('turned off');
        const obstacle = obstacles[code];
        if (obstacle && !isSearching) {
          onObstacle(obstacle);
        }
      },
      {
        accuracy: {android: 'high', ios: 'best'},
        distanceFilter: 0,
        interval: 1000,
        fastestInterval: 1000,
        // Satellites alone will do: with no signal, Google's assisted location cannot help.
        showLocationDialog: false,
        forceRequestLocation: true,
      },
    );
    return () => Geolocation.clearWatch(id);
  },

  openSettings: obstacle =>
    obstacle === 'off' && Platform.OS === 'android'
      ? Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS')
      : openSettings('application'),
};
