import {useCallback} from 'react';
import type {Passkey} from '../../../../domain';
import type {Accounts} from '../../../services/server/server.service';
import {useServices} from '../../../services/services.context';
import {useAttempt} from '../../../shared/hooks/useAttempt';
import {useLoaded, type Loaded} from '../../../shared/hooks/useLoaded';

interface Passkeys {
  list: Loaded<Passkey[]>;
  canAdd: boolean;
  busy: boolean;
  problem: string | null;
  add(): void;
  remove(id: string): void;
}

export function usePasskeys(): Passkeys {
  const {server, passkeys} = useServices();
  const list = useLoaded(
    useCallback(async () => (await server()).accounts.listPasskeys(), [server]),
  );
  const {busy, problem, run} = useAttempt();
  const change = (action: (accounts: Accounts) => Promise<void>) =>
    run(async () => {
      await action((await server()).accounts);
      list.retry();
    });
  return {
    list,
    canAdd: passkeys.isSupported(),
    busy,
    problem,
    add: () => change(accounts => accounts.addPasskey(passkeys)),
    remove: id => change(accounts => accounts.removePasskey(id)),
  };
}
