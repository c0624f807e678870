import {
  DocumentDirectoryPath,
  exists,
  hash,
  mkdir,
  moveFile,
  readDir,
  readFile,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import {fromByteArray, toByteArray} from 'react-native-quick-base64';
import type {Files} from './files.service';

const absolute = (path: string) => `${DocumentDirectoryPath}/${path}`;

const makeFolderFor = (path: string) =>
  mkdir(absolute(path.slice(0, path.lastIndexOf('/'))), {
    NSURLIsExcludedFromBackupKey: true,
  });

export const documentFiles: Files = {
  async adopt(temporaryPath, path) {
    await makeFolderFor(path);
    await moveFile(temporaryPath, absolute(path));
  },
  exists: path => exists(absolute(path)),
  read: async path => toByteArray(await readFile(absolute(path), 'base64')),
  async write(path, bytes) {
    // Moved into place, so that a kill never leaves half a file under the real name.
    const partial = absolute(`${path}.part`);
    await makeFolderFor(path);
    await writeFile(partial, fromByteArray(bytes), 'base64');
    await moveFile(partial, absolute(path));
  },
  sha256: path => hash(absolute(path), 'sha256'),
  remove: path => unlink(absolute(path)),
  async list(folder) {
    const found = (await exists(absolute(folder)))
      ? await readDir(absolute(folder))
      : [];
    return found.map(({name, mtime}) => ({
      path: `${folder}/${name}`,
      writtenAt: mtime?.getTime() ?? 0,
    }));
  },
  uriOf: async path => `file://${absolute(path)}`,
};
