// The documents folder and the keystore, in the browser's private file system.
import type {Files} from '../../src/services/files/files.service';
import type {Secrets} from '../../src/services/secrets/secrets.service';

const root = () => navigator.storage.getDirectory();

const handleOf = async (path: string, create = false) =>
  (await root()).getFileHandle(encodeURIComponent(path), {create});

const fileAt = async (path: string) => (await handleOf(path)).getFile();

async function write(path: string, content: Blob | string): Promise<void> {
  const stream = await (await handleOf(path, true)).createWritable();
  await stream.write(content);
  await stream.close();
}

export async function sha256Of(bytes: BufferSource): Promise<string> {
  const digest = new Uint8Array(await crypto.subtle.digest('SHA-256', bytes));
  return Array.from(digest, byte => byte.toString(16).padStart(2, '0')).join(
    '',
  );
}

export const files: Files = {
  adopt: async (dataUrl, path) =>
    files.write(
      path,
      Uint8Array.from(atob(dataUrl.split(',')[1] ?? ''), char =>
        char.charCodeAt(0),
      ),
    ),
  exists: path =>
    fileAt(path).then(
      file => file.size > 0,
      () => false,
    ),
  read: async path => new Uint8Array(await (await fileAt(path)).arrayBuffer()),
  write: (path, bytes) => write(path, new Blob([bytes.slice()])),
  sha256: async path => sha256Of(await (await fileAt(path)).arrayBuffer()),
  remove: async path => (await root()).removeEntry(encodeURIComponent(path)),
  uriOf: async path => URL.createObjectURL(await fileAt(path)),
  async list(folder) {
    const found = [];
    for await (const name of (await root()).keys()) {
      const path = decodeURIComponent(name);
      if (path.startsWith(`${folder}/`)) {
        found.push({path, writtenAt: (await fileAt(path)).lastModified});
      }
    }
    return found;
  },
};

export const secrets: Secrets = {
  getItem: key =>
    fileAt(`keystore/${key}`).then(
      file => file.text(),
      () => null,
    ),
  setItem: (key, value) => write(`keystore/${key}`, value),
  removeItem: key => files.remove(`keystore/${key}`).catch(() => {}),
};
