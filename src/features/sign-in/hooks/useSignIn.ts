import {useState} from 'react';
import {digitsOf, signInCode, type Inspector} from '../../../../domain';
import type {Accounts} from '../../../services/server/server.service';
import {useServices, useSession} from '../../../services/services.context';
import {useCountdown} from '../../../services/clock/clock.hooks';
import {useAttempt} from '../../../shared/hooks/useAttempt';

interface SignIn {
  email: string;
  code: string;
  /** The address that a code was asked for, once one was. */
  sentTo: string | null;
  resendInS: number;
  busy: boolean;
  problem: string | null;
  unconfirmed: boolean;
  canUsePasskey: boolean;
  setEmail(email: string): void;
  /** Signs in by itself once the code is whole, whether typed, pasted or filled in. */
  typeCode(text: string): void;
  sendCode(): void;
  submitCode(): void;
  submitPasskey(): void;
  changeEmail(): void;
}

export function useSignIn(onSignedIn?: () => void): SignIn {
  const {server, passkeys, clock} = useServices();
  const session = useSession();
  const {busy, problem, run} = useAttempt();
  const [email, setEmail] = useState('');
  const [code, setCode] = useState('');
  const [sent, setSent] = useState<{to: string; resendAt: number} | null>(null);

  const signInBy = (prove: (accounts: Accounts) => Promise<Inspector | null>) =>
    run(async () => {
      const inspector = await prove((await server()).accounts);
      if (inspector) {
        await session.signIn(inspector);
        onSignedIn?.();
      }
    });
  const submit = (digits: string) =>
    signInBy(accounts => accounts.signInWithCode(email, digits));

  return {
    email,
    code,
    sentTo: sent?.to ?? null,
    resendInS: useCountdown(sent?.resendAt),
    busy,
    problem,
    unconfirmed: session.isUnconfirmed(),
    canUsePasskey: passkeys.isSupported(),
    setEmail,
    typeCode(text) {
      const digits = digitsOf(text).slice(0, signInCode.digits);
      setCode(digits);
      if (digits.length === signInCode.digits && digits !== code) {
        void submit(digits);
      }
    },
    sendCode: () =>
      run(async () => {
        await (await server()).accounts.requestCode(email);
        setCode('');
        setSent({
          to: email.trim(),
          resendAt: clock.steady() + signInCode.resendAfter,
        });
      }),
    submitCode: () => submit(code),
    submitPasskey: () =>
      signInBy(accounts => accounts.signInWithPasskey(passkeys)),
    changeEmail: () => run(async () => setSent(null)),
  };
}
