import EncryptedStorage from 'react-native-encrypted-storage';
import {pause} from '../../shared/utils/async.utils';
import type {Secrets} from './secrets.service';

const RETRY_AFTER_MS = 300;

// The keychain can fail for a moment, such as just after the phone is unlocked.
async function read(key: string, retries: number): Promise<string | null> {
  try {
    return (await EncryptedStorage.getItem(key)) ?? null;
  } catch (error) {
    if (retries === 0) {
      throw error;
    }
    await pause(RETRY_AFTER_MS);
    return read(key, retries - 1);
  }
}

export const encryptedSecrets: Secrets = {
  getItem: key => read(key, 3),
  setItem: (key, value) => EncryptedStorage.setItem(key, value),
  async removeItem(key) {
    // iOS rejects the removal of a key that is not there.
    if ((await encryptedSecrets.getItem(key)) !== null) {
      await EncryptedStorage.removeItem(key);
    }
  },
};
