import {connectAuthEmulator} from 'firebase/auth';
import {connectFirestoreEmulator} from 'firebase/firestore';
import {connectFirestoreEmulator as connectLiteEmulator} from 'firebase/firestore/lite';
import {
  createFirebaseServer,
  startFirebase,
} from '../src/services/server/server.adapter';
import type {Server} from '../src/services/server/server.service';
import type {Services} from '../src/services/services.types';
import {functionsUrl, loopback, ports, projectId} from './addresses';

/** The real Firebase adapters, pointed at the emulators. */
export function connectToEmulators({
  secrets,
  files,
}: Pick<Services, 'secrets' | 'files'>): Server {
  const clients = startFirebase(
    {apiKey: 'emulator', projectId, functionsUrl},
    secrets,
  );
  connectAuthEmulator(clients.auth, `http://${loopback}:${ports.auth}`, {
    disableWarnings: true,
  });
  connectFirestoreEmulator(clients.live, loopback, ports.firestore);
  connectLiteEmulator(clients.direct, loopback, ports.firestore);
  return createFirebaseServer(clients, files);
}
