import {render} from '@testing-library/react-native';
import {request} from 'react-native-permissions';
import {
  Camera,
  useCameraDevice,
  usePhotoOutput,
} from 'react-native-vision-camera';
import {visionCamera} from '../../../src/services/camera/camera.adapter';

jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);
jest.mock('react-native-vision-camera', () => ({
  Camera: jest.fn(() => null),
  CommonResolutions: {},
  useCameraDevice: jest.fn(),
  usePhotoOutput: jest.fn(),
}));

function startCamera({
  hasTorch = true,
  size = {width: 3024, height: 4032},
  save = async () => '/tmp/shot.jpg',
}) {
  const dispose = jest.fn();
  const resized = {dispose, saveToTemporaryFileAsync: jest.fn(save)};
  const image = {...size, dispose, resizeAsync: jest.fn(async () => resized)};
  useCameraDevice.mockReturnValue({hasTorch});
  usePhotoOutput.mockReturnValue({
    capturePhoto: async () => ({dispose, toImageAsync: async () => image}),
  });
  const onReady = jest.fn();
  render(
    <visionCamera.Viewfinder torch onReady={onReady} onFault={jest.fn()} />,
  );
  const [props] = Camera.mock.lastCall;
  props.onStarted();
  return {shutter: onReady.mock.lastCall[0], props, image, resized, dispose};
}

test.each([
  [3024, 4032, [960, 1280]],
  [1920, 1080, [1280, 720]],
  [640, 480, [640, 480]],
])('a %d × %d shot is saved as a JPEG of %j', async (width, height, size) => {
  const {shutter, image, resized} = startCamera({size: {width, height}});
  expect(await shutter.capture()).toBe('/tmp/shot.jpg');
  expect([
    image.resizeAsync.mock.lastCall,
    resized.saveToTemporaryFileAsync.mock.lastCall,
  ]).toEqual([size, ['jpg', 70]]);
});

test('every buffer is freed, also when saving fails', async () => {
  const {shutter, dispose} = startCamera({
    save: () => Promise.reject(new Error('ENOSPC')),
  });
  await expect(shutter.capture()).rejects.toThrow(/^Not saved/);
  expect(dispose).toHaveBeenCalledTimes(3);
});

test('the torch is asked only of a camera that has one', () => {
  expect(
    [true, false].map(hasTorch => startCamera({hasTorch}).props.torchMode),
  ).toEqual(['on', undefined]);
});

test.each([
  ['granted', true],
  ['denied', false],
  ['blocked', false],
  ['unavailable', false],
])('permission %s allows the camera: %s', async (status, allowed) => {
  request.mockResolvedValue(status);
  expect(await visionCamera.request()).toBe(allowed);
});
