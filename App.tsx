import {useMemo} from 'react';
import {StatusBar} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import {CrashGuard} from './src/app/providers/CrashGuard';
import {SessionGate} from './src/app/providers/SessionGate';
import {ServicesContext} from './src/services/services.context';
import type {Services} from './src/services/services.types';
import {restoreSession} from './src/services/session/session.store';
import {once} from './src/shared/utils/async.utils';

export function App({services}: {services: Services}) {
  // Held above the crash guard, so that a crash keeps what is not yet stored.
  const restore = useMemo(
    () => once(() => restoreSession(services)),
    [services],
  );
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <StatusBar barStyle="light-content" />
        <CrashGuard>
          <ServicesContext value={services}>
            <SessionGate restore={restore} />
          </ServicesContext>
        </CrashGuard>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
