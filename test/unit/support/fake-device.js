// A phone's disk, which outlives the app, and can fill up.
import {sha256} from '../../support/samples';

const READ_LIMIT = 2 * 1024 * 1024;

export const createDisk = () => ({
  current: new Map(),
  history: new Map(),
  files: new Map(),
  keychain: new Map(),
  full: false,
});

/**
 * One run of the app's process. Once it is dead, nothing that it asks for
 * happens or answers. It dies by itself after `writesLeft` more writes.
 */
export function createProcess(disk) {
  const life = {dead: false, writesLeft: Infinity};
  const guard =
    action =>
    async (...args) => {
      await null;
      const result = life.dead || (await action(...args));
      return life.dead ? new Promise(() => {}) : result;
    };
  const write = (action, needsRoom = true) =>
    guard((...args) => {
      if (disk.full && needsRoom) {
        throw new Error('ENOSPC');
      }
      life.dead = life.writesLeft === 0;
      if (!life.dead) {
        action(...args);
        life.dead = --life.writesLeft === 0;
      }
    });

  const store = values => ({
    getAllKeys: guard(() => [...values.keys()]),
    getMany: guard(keys => {
      if (keys.some(key => values.get(key)?.length > READ_LIMIT)) {
        throw new Error('Row too big to fit into CursorWindow');
      }
      return Object.fromEntries(
        keys.map(key => [key, values.get(key) ?? null]),
      );
    }),
    setMany: write(entries =>
      Object.entries(entries).forEach(([key, value]) => values.set(key, value)),
    ),
    removeMany: write(keys => keys.forEach(key => values.delete(key)), false),
  });
  const put = (path, bytes) =>
    disk.files.set(path, {bytes, writtenAt: Date.now()});

  return {
    life,
    guard,
    storage: {current: store(disk.current), history: store(disk.history)},
    files: {
      adopt: write((temporaryPath, path) =>
        put(path, Buffer.from(temporaryPath)),
      ),
      write: write(put),
      exists: guard(path => disk.files.has(path)),
      read: guard(path => disk.files.get(path).bytes),
      sha256: guard(path => sha256(disk.files.get(path).bytes)),
      remove: write(path => disk.files.delete(path), false),
      list: guard(folder =>
        [...disk.files]
          .filter(([path]) => path.startsWith(`${folder}/`))
          .map(([path, {writtenAt}]) => ({path, writtenAt})),
      ),
      uriOf: guard(path => `file:///${path}`),
    },
    secrets: {
      getItem: guard(key => disk.keychain.get(key) ?? null),
      setItem: guard((key, value) => disk.keychain.set(key, value)),
      removeItem: guard(key => disk.keychain.delete(key)),
    },
  };
}
