import type {ComponentType} from 'react';
import type {CameraService} from './camera/camera.service';
import type {Clock} from './clock/clock.service';
import type {Connectivity} from './connectivity/connectivity.service';
import type {CryptoService} from './crypto/crypto.service';
import type {DayPickerProps} from './date-picker/date-picker.service';
import type {Files} from './files/files.service';
import type {Foreground} from './foreground/foreground.service';
import type {HandOff} from './hand-off/hand-off.service';
import type {KeepAwake} from './keep-awake/keep-awake.service';
import type {LocationService} from './location/location.service';
import type {PasskeyDevice} from './passkeys/passkeys.service';
import type {Secrets} from './secrets/secrets.service';
import type {Server} from './server/server.service';
import type {PhoneStorage} from './storage/storage.service';

/** Everything outside the app's own code. An entry point hands these in. */
export interface Services {
  camera: CameraService;
  clock: Clock;
  connectivity: Connectivity;
  crypto: CryptoService;
  DayPicker: ComponentType<DayPickerProps>;
  files: Files;
  foreground: Foreground;
  handOff: HandOff;
  keepAwake: KeepAwake;
  location: LocationService;
  passkeys: PasskeyDevice;
  secrets: Secrets;
  storage: PhoneStorage;
  /** Loads Firebase on first use, so that the first screen does not wait for it. */
  server(): Promise<Server>;
}
