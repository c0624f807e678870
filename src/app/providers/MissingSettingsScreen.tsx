import {SafeAreaProvider} from 'react-native-safe-area-context';
import {BlankSlate, Ground, Masthead} from '../../shared/components';

export function MissingSettingsScreen({names}: {names: string[]}) {
  return (
    <SafeAreaProvider>
      <Ground>
        <Masthead title="Lotseal" />
        <BlankSlate
          icon="construct-outline"
          title="This build has no server"
          hint={`It was made without ${names.join(' and ')}. Ask your certification office for a complete build.`}
        />
      </Ground>
    </SafeAreaProvider>
  );
}
