import {Linking, Platform} from 'react-native';
import Geolocation from 'react-native-geolocation-service';
import * as permissions from 'react-native-permissions';
import {gpsLocation} from '../../../src/services/location/location.adapter';

jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);
jest.mock('react-native-geolocation-service', () => ({
  watchPosition: jest.fn(() => 7),
  clearWatch: jest.fn(),
  requestAuthorization: jest.fn(),
}));

const {ANDROID, IOS} = permissions.PERMISSIONS;

function watch(os) {
  Platform.OS = os;
  const [onFix, onObstacle] = [jest.fn(), jest.fn()];
  const stop = gpsLocation.watch(onFix, onObstacle);
  const [succeed, fail, options] = Geolocation.watchPosition.mock.lastCall;
  return {onFix, onObstacle, stop, succeed, fail, options};
}

test.each([
  ['granted', 'granted', null],
  ['denied', 'granted', 'approximate'],
  ['denied', 'denied', 'denied'],
  ['blocked', 'blocked', 'blocked'],
])(
  'on Android, fine %s and coarse %s is %s',
  async (fine, coarse, obstacle) => {
    Platform.OS = 'android';
    permissions.requestMultiple.mockResolvedValue({
      [ANDROID.ACCESS_FINE_LOCATION]: fine,
      [ANDROID.ACCESS_COARSE_LOCATION]: coarse,
    });
    expect(await gpsLocation.request()).toBe(obstacle);
    expect(permissions.requestMultiple).toHaveBeenLastCalledWith([
      ANDROID.ACCESS_FINE_LOCATION,
      ANDROID.ACCESS_COARSE_LOCATION,
    ]);
  },
);

test.each([
  ['granted', 'full', null],
  ['granted', 'reduced', 'approximate'],
  ['denied', 'unasked', 'denied'],
  ['blocked', 'denied', 'blocked'],
  ['blocked', 'disabled', 'off'],
])('on iOS, %s and %s is %s', async (status, detail, obstacle) => {
  Platform.OS = 'ios';
  permissions.checkMultiple.mockResolvedValue({
    [IOS.LOCATION_WHEN_IN_USE]: status,
  });
  permissions.checkLocationAccuracy.mockResolvedValue(detail);
  Geolocation.requestAuthorization.mockResolvedValue(detail);
  expect(await gpsLocation.check()).toBe(obstacle);
});

test('a watch asks for every precise fix, passes on its time and mocked flag, and stops', () => {
  const {onFix, stop, succeed, options} = watch('android');
  succeed({
    coords: {latitude: 12, longitude: 8, accuracy: 9},
    timestamp: 5,
    mocked: true,
  });
  stop();
  expect(options).toMatchObject({
    accuracy: {android: 'high', ios: 'best'},
    distanceFilter: 0,
    interval: 1000,
    forceRequestLocation: true,
  });
  expect(onFix).toHaveBeenCalledWith({
    lat: 12,
    lng: 8,
    accuracyM: 9,
    at: 5,
    mocked: true,
  });
  expect(Geolocation.clearWatch).toHaveBeenCalledWith(7);
});

test.each([
  ['android', 1, '', ['blocked']],
  ['android', 2, '', ['off']],
  ['android', 5, '', ['off']],
  ['android', 3, '', []],
  ['ios', 2, 'Location service is turned off', ['off']],
  ['ios', 2, 'Unable to retrieve location', []],
])('on %s, error %d %j reports %j', (os, code, message, obstacles) => {
  const {fail, onObstacle} = watch(os);
  fail({code, message});
  expect(onObstacle.mock.calls.flat()).toEqual(obstacles);
});

test('location that is switched off leads to the system’s switch, and a refusal to the app’s settings', async () => {
  Platform.OS = 'android';
  await gpsLocation.openSettings('off');
  await gpsLocation.openSettings('blocked');
  expect(Linking.sendIntent.mock.calls).toEqual([
    ['android.settings.LOCATION_SOURCE_SETTINGS'],
  ]);
  expect(permissions.openSettings.mock.calls).toEqual([['application']]);
});
