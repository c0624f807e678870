// The entry of debug builds: the phone's own libraries, against the emulators.
import {AppRegistry} from 'react-native';
import {App} from '../App';
import {name} from '../app.json';
import {phoneServices} from '../src/services/services.phone';
import {once} from '../src/shared/utils/async.utils';

const services = {
  ...phoneServices,
  server: once(async () =>
    (await import('./emulated-server')).connectToEmulators(phoneServices),
  ),
};

function Lotseal() {
  return <App services={services} />;
}

AppRegistry.registerComponent(name, () => Lotseal);
