import {Platform, StyleSheet} from 'react-native';
import {openSettings, PERMISSIONS, request} from 'react-native-permissions';
import {
  Camera,
  CommonResolutions,
  useCameraDevice,
  usePhotoOutput,
  type CameraPhotoOutput,
} from 'react-native-vision-camera';
import {notSaved} from '../../shared/utils/problem.utils';
import {
  PHOTO_LONG_EDGE_PX,
  PHOTO_QUALITY_PCT,
  type CameraService,
  type ViewfinderProps,
} from './camera.service';

// The target resolution is only a hint, so the bound comes from resizing.
async function captureResized(output: CameraPhotoOutput): Promise<string> {
  const buffers: {dispose(): void}[] = [];
  try {
    const photo = await output.capturePhoto({flashMode: 'off'}, {});
    buffers.push(photo);
    const image = await photo.toImageAsync();
    buffers.push(image);
    const scale = Math.min(
      1,
      PHOTO_LONG_EDGE_PX / Math.max(image.width, image.height),
    );
    const resized = await image.resizeAsync(
      Math.round(image.width * scale),
      Math.round(image.height * scale),
    );
    buffers.push(resized);
    return await resized
      .saveToTemporaryFileAsync('jpg', PHOTO_QUALITY_PCT)
      .catch(notSaved);
  } finally {
    buffers.forEach(buffer => buffer.dispose());
  }
}

function Viewfinder({torch, onReady, onFault}: ViewfinderProps) {
  const device = useCameraDevice('back');
  const output = usePhotoOutput({
    targetResolution: CommonResolutions.FHD_4_3,
    containerFormat: 'jpeg',
  });
  if (!device) {
    return null;
  }
  const {hasTorch} = device;
  const torchMode = torch ? 'on' : 'off';
  return (
    <Camera
      isActive
      enableNativeTapToFocusGesture
      style={StyleSheet.absoluteFill}
      device={device}
      outputs={[output]}
      resizeMode="contain"
      torchMode={hasTorch ? torchMode : undefined}
      onStarted={() =>
        onReady({hasTorch, capture: () => captureResized(output)})
      }
      onError={onFault}
    />
  );
}

export const visionCamera: CameraService = {
  async request() {
    const permission =
      Platform.OS === 'ios'
        ? PERMISSIONS.IOS.CAMERA
        : PERMISSIONS.ANDROID.CAMERA;
    return (await request(permission)) === 'granted';
  },
  openSettings: () => openSettings('application'),
  Viewfinder,
};
