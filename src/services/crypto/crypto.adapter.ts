import {createHash, randomUUID} from 'react-native-quick-crypto';
import type {CryptoService} from './crypto.service';

export const quickCrypto: CryptoService = {
  sha256: async text => createHash('sha256').update(text).digest('hex'),
  randomUuid: () => randomUUID(),
};
