import {fieldReplies} from '../../../domain';
import type {Files} from '../files/files.service';
import {createUploadingPhotoStore} from '../photo-store/photo-store.adapter';
import {createAccounts} from './accounts.adapter';
import {createCalls} from './database.calls';
import {createListeners} from './database.listeners';
import {createFieldClient} from './field.client';
import {tokenFor, type FirebaseClients} from './firebase.clients';
import type {Server} from './server.service';

export {startFirebase} from './firebase.clients';

export function createFirebaseServer(
  clients: FirebaseClients,
  files: Files,
): Server {
  const url = `${clients.functionsUrl}/field/v1`;
  const open = createFieldClient(url);
  const signedInAs = (inspectorId?: string) =>
    createFieldClient(url, () => tokenFor(clients.auth, inspectorId));
  return {
    accounts: createAccounts(clients.auth, open, signedInAs()),
    time: async () =>
      Date.parse(
        (await open.call({method: 'GET', path: '/time'}, fieldReplies.time))
          .now,
      ),
    databaseFor: inspectorId => ({
      ...createListeners(clients, inspectorId),
      ...createCalls(clients, inspectorId),
    }),
    photoStoreFor: inspectorId =>
      createUploadingPhotoStore(signedInAs(inspectorId), files),
  };
}
