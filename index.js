import {AppRegistry} from 'react-native';
import {App} from './App';
import {name} from './app.json';
import {MissingSettingsScreen} from './src/app/providers/MissingSettingsScreen';
import {readSettings} from './src/config/settings';
import {phoneServices} from './src/services/services.phone';
import {once} from './src/shared/utils/async.utils';

// babel.config.js writes these into the bundle.
const settings = readSettings({
  apiKey: process.env.LOTSEAL_FIREBASE_API_KEY,
  projectId: process.env.LOTSEAL_FIREBASE_PROJECT_ID,
  functionsUrl: process.env.LOTSEAL_FUNCTIONS_URL,
});

const services = {
  ...phoneServices,
  server: once(async () => {
    const {createFirebaseServer, startFirebase} =
      await import('./src/services/server/server.adapter');
    return createFirebaseServer(
      startFirebase(settings, phoneServices.secrets),
      phoneServices.files,
    );
  }),
};

function Lotseal() {
  return settings.missing ? (
    <MissingSettingsScreen names={settings.missing} />
  ) : (
    <App services={services} />
  );
}

AppRegistry.registerComponent(name, () => Lotseal);
