import {
  Passkey,
  type PasskeyCreateRequest,
  type PasskeyError,
  type PasskeyGetRequest,
} from 'react-native-passkey';
import {Problem} from '../../shared/utils/problem.utils';
import type {PasskeyDevice} from './passkeys.service';

const messages: Record<string, string> = {
  NoCredentials: 'This phone has no Lotseal passkey. Use an e-mailed code.',
  CredentialAlreadyExists: 'This phone already has your passkey.',
  NoCreateOption: 'Set a screen lock on this phone first, then try again.',
  NotSupported: 'This phone cannot use passkeys.',
};

function explain({error}: PasskeyError): null {
  if (error === 'UserCancelled') {
    return null;
  }
  throw new Problem(
    messages[error] ??
      'The passkey did not work. Try again, or use an e-mailed code.',
  );
}

export const nativePasskeys: PasskeyDevice = {
  isSupported: () => Passkey.isSupported(),
  create: options =>
    Passkey.create(options as PasskeyCreateRequest).catch(explain),
  get: options => Passkey.get(options as PasskeyGetRequest).catch(explain),
};
