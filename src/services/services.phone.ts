import {visionCamera} from './camera/camera.adapter';
import {systemClock} from './clock/clock.adapter';
import {netInfoConnectivity} from './connectivity/connectivity.adapter';
import {quickCrypto} from './crypto/crypto.adapter';
import {ModalDayPicker} from './date-picker/date-picker.adapter';
import {documentFiles} from './files/files.adapter';
import {appStateForeground} from './foreground/foreground.adapter';
import {linkingHandOff} from './hand-off/hand-off.adapter';
import {keepScreenAwake} from './keep-awake/keep-awake.adapter';
import {gpsLocation} from './location/location.adapter';
import {nativePasskeys} from './passkeys/passkeys.adapter';
import {encryptedSecrets} from './secrets/secrets.adapter';
import type {Services} from './services.types';
import {phoneStorage} from './storage/storage.adapter';

/** The phone itself, through its native libraries. */
export const phoneServices: Omit<Services, 'server'> = {
  camera: visionCamera,
  clock: systemClock,
  connectivity: netInfoConnectivity,
  crypto: quickCrypto,
  DayPicker: ModalDayPicker,
  files: documentFiles,
  foreground: appStateForeground,
  handOff: linkingHandOff,
  keepAwake: keepScreenAwake,
  location: gpsLocation,
  passkeys: nativePasskeys,
  secrets: encryptedSecrets,
  storage: phoneStorage,
};
