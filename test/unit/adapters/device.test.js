import NetInfo from '@react-native-community/netinfo';
import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';
import {render} from '@testing-library/react-native';
import {Linking, Platform} from 'react-native';
import EncryptedStorage from 'react-native-encrypted-storage';
import DateTimePickerModal from 'react-native-modal-datetime-picker';
import {Passkey} from 'react-native-passkey';
import {netInfoConnectivity} from '../../../src/services/connectivity/connectivity.adapter';
import {quickCrypto} from '../../../src/services/crypto/crypto.adapter';
import {ModalDayPicker} from '../../../src/services/date-picker/date-picker.adapter';
import {linkingHandOff} from '../../../src/services/hand-off/hand-off.adapter';
import {keepScreenAwake} from '../../../src/services/keep-awake/keep-awake.adapter';
import {nativePasskeys} from '../../../src/services/passkeys/passkeys.adapter';
import {encryptedSecrets} from '../../../src/services/secrets/secrets.adapter';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));
jest.mock('@sayem314/react-native-keep-awake', () => ({
  activateKeepAwake: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));
jest.mock('react-native-encrypted-storage', () => ({
  getItem: jest.fn(),
  removeItem: jest.fn(),
}));
jest.mock('react-native-modal-datetime-picker', () => jest.fn(() => null));
jest.mock('react-native-passkey', () => ({Passkey: {get: jest.fn()}}));
jest.mock('react-native-quick-crypto', () => require('node:crypto'));

test('a keychain read that fails once is tried again, and nothing is wiped', async () => {
  EncryptedStorage.getItem
    .mockRejectedValueOnce(new Error('-25308'))
    .mockResolvedValueOnce('secret');
  expect(await encryptedSecrets.getItem('key')).toBe('secret');
  await encryptedSecrets.removeItem('absent');
  expect(EncryptedStorage.removeItem).not.toHaveBeenCalled();
});

test('connectivity makes no probe of its own, and reports networks, not signal strength', () => {
  const listener = jest.fn();
  netInfoConnectivity.watch(listener);
  const [report] = NetInfo.addEventListener.mock.lastCall;
  [
    ['unknown', null],
    ['none', false],
    ['wifi', true],
    ['wifi', true],
    ['cellular', true],
  ].forEach(([type, isConnected]) => report({type, isConnected}));
  expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(
    false,
  );
  expect(listener.mock.calls.flat()).toEqual([true, false, true, true]);
});

test('the screen stays awake until it is released', () => {
  const release = keepScreenAwake();
  expect([
    activateKeepAwake.mock.calls.length,
    deactivateKeepAwake.mock.calls.length,
  ]).toEqual([1, 0]);
  release();
  expect(deactivateKeepAwake).toHaveBeenCalled();
});

test('text is hashed as UTF-8, in lower-case hex', async () => {
  expect(await quickCrypto.sha256('ƙ')).toBe(
    require('node:crypto').hash('sha256', Buffer.from([0xc6, 0x99])),
  );
});

test('backing out of a passkey is no error, and other failures are put in words', async () => {
  Passkey.get
    .mockRejectedValueOnce({error: 'UserCancelled'})
    .mockRejectedValueOnce({error: 'NoCredentials'});
  expect(await nativePasskeys.get({})).toBeNull();
  await expect(nativePasskeys.get({})).rejects.toThrow(
    'This phone has no Lotseal passkey',
  );
});

test('the date picker gives the day that was picked, whatever the hour', () => {
  const onPick = jest.fn();
  render(<ModalDayPicker day="2027-03-09" onPick={onPick} />);
  const [{date, onConfirm}] = DateTimePickerModal.mock.lastCall;
  [date, new Date(2027, 0, 2, 0, 5), new Date(2027, 0, 2, 23, 55)].forEach(
    picked => onConfirm(picked),
  );
  expect(onPick.mock.calls.flat()).toEqual([
    '2027-03-09',
    '2027-01-02',
    '2027-01-02',
  ]);
});

test('a number and a name reach other apps as data, never as commands', async () => {
  Platform.OS = 'android';
  await linkingHandOff.dial('+234 (0) 803-555 0142');
  await linkingHandOff.dial('*123#');
  await linkingHandOff.showOnMap({lat: 9.4, lng: -0.8}, 'A & B (north)');
  expect(Linking.openURL.mock.calls.flat()).toEqual([
    'tel:+2348035550142',
    'tel:123',
    'geo:9.4,-0.8?q=9.4,-0.8(A%20%26%20B%20north)',
  ]);
});
