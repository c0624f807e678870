// The entry of the browser preview. Only the device is stood in for: Firebase,
// storage, the outbox and the photo upload are the ones that ship.
import {AppRegistry} from 'react-native';
import {App} from '../../App';
import {systemClock} from '../../src/services/clock/clock.adapter';
import {appStateForeground} from '../../src/services/foreground/foreground.adapter';
import type {Services} from '../../src/services/services.types';
import {phoneStorage} from '../../src/services/storage/storage.adapter';
import {once} from '../../src/shared/utils/async.utils';
import {camera} from './camera';
import {connectivity} from './connectivity';
import {browserCrypto, DayPicker, handOff, keepAwake, passkeys} from './device';
import {files, secrets} from './files';
import {location} from './location';

const services: Services = {
  camera,
  clock: systemClock,
  connectivity,
  crypto: browserCrypto,
  DayPicker,
  files,
  foreground: appStateForeground,
  handOff,
  keepAwake,
  location,
  passkeys,
  secrets,
  storage: phoneStorage,
  server: once(async () =>
    (await import('../emulated-server')).connectToEmulators({secrets, files}),
  ),
};

function Lotseal() {
  return <App services={services} />;
}

AppRegistry.registerComponent('Lotseal', () => Lotseal);
AppRegistry.runApplication('Lotseal', {
  rootTag: document.getElementById('root'),
});
