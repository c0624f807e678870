// The smaller stand-ins, each over the browser's own version of the thing.
import type {CryptoService} from '../../src/services/crypto/crypto.service';
import type {DayPickerProps} from '../../src/services/date-picker/date-picker.service';
import type {HandOff} from '../../src/services/hand-off/hand-off.service';
import type {KeepAwake} from '../../src/services/keep-awake/keep-awake.service';
import type {PasskeyDevice} from '../../src/services/passkeys/passkeys.service';
import {touchSize} from '../../src/theme';
import {sha256Of} from './files';

export const browserCrypto: CryptoService = {
  sha256: text => sha256Of(new TextEncoder().encode(text)),
  randomUuid: () => crypto.randomUUID(),
};

export const keepAwake: KeepAwake = () => {
  document.body.dataset.awake = 'true';
  return () => {
    document.body.dataset.awake = 'false';
  };
};

export const handOff: HandOff = {
  dial: async phone => window.alert(`A phone would dial ${phone}.`),
  showOnMap: async ({lat, lng}, name) =>
    window.alert(
      `A phone would open its maps app at ${name} (${lat}, ${lng}).`,
    ),
};

const asJson = (asking: Promise<Credential | null>) =>
  asking.then(
    credential => (credential as PublicKeyCredential).toJSON() as object,
    () => null,
  );

export const passkeys: PasskeyDevice = {
  isSupported: () => 'PublicKeyCredential' in window,
  create: options =>
    asJson(
      navigator.credentials.create({
        publicKey: PublicKeyCredential.parseCreationOptionsFromJSON(
          options as PublicKeyCredentialCreationOptionsJSON,
        ),
      }),
    ),
  get: options =>
    asJson(
      navigator.credentials.get({
        publicKey: PublicKeyCredential.parseRequestOptionsFromJSON(
          options as PublicKeyCredentialRequestOptionsJSON,
        ),
      }),
    ),
};

const control = {
  minHeight: touchSize,
  minWidth: touchSize,
  marginRight: 8,
  font: '15px sans-serif',
};

export function DayPicker({day, onPick, onCancel}: DayPickerProps) {
  return (
    <form action={form => onPick(String(form.get('day')))} onReset={onCancel}>
      <input
        type="date"
        name="day"
        aria-label="Day"
        defaultValue={day}
        required
        style={control}
      />
      <input type="submit" value="OK" style={control} />
      <input type="reset" value="Cancel" style={control} />
    </form>
  );
}
