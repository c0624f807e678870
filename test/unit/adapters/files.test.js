import {
  mkdirSync,
  mkdtempSync,
  renameSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {documentFiles} from '../../../src/services/files/files.adapter';
import {createUploadingPhotoStore} from '../../../src/services/photo-store/photo-store.adapter';
import {jpeg, sha256} from '../../support/samples';

const mockFolders = {};

jest.mock('react-native-quick-base64', () => ({
  toByteArray: text => Buffer.from(text, 'base64'),
  fromByteArray: bytes => Buffer.from(bytes).toString('base64'),
}));
jest.mock('@dr.pogodin/react-native-fs', () => {
  const fs = require('node:fs/promises');
  return {
    get DocumentDirectoryPath() {
      return mockFolders.documents;
    },
    exists: path =>
      fs.access(path).then(
        () => true,
        () => false,
      ),
    hash: async (path, algorithm) =>
      require('node:crypto').hash(algorithm, await fs.readFile(path)),
    mkdir: path => fs.mkdir(path, {recursive: true}),
    moveFile: fs.rename,
    readDir: async path =>
      (await fs.readdir(path)).map(name => ({name, mtime: new Date(5)})),
    readFile: fs.readFile,
    unlink: fs.unlink,
    writeFile: fs.writeFile,
  };
});

const bytes = jpeg();
const path = 'photos/amina/shot.jpg';
let root;

beforeEach(() => {
  root = mkdtempSync(join(tmpdir(), 'lotseal-'));
  mockFolders.documents = join(root, 'before');
});
afterEach(() => rmSync(root, {recursive: true}));

test('a photo shows and uploads with its hash after the temporary folder is emptied and the documents folder moves', async () => {
  mkdirSync(join(root, 'tmp'));
  writeFileSync(join(root, 'tmp/camera.jpg'), bytes);
  await documentFiles.adopt(join(root, 'tmp/camera.jpg'), path);
  rmSync(join(root, 'tmp'), {recursive: true});
  mockFolders.documents = join(root, 'after');
  renameSync(join(root, 'before'), mockFolders.documents);

  const call = jest.fn(async () => ({id: 'shot'}));
  expect(await createUploadingPhotoStore({call}, documentFiles).put(path)).toBe(
    'shot',
  );
  expect(call.mock.lastCall[0]).toMatchObject({
    path: `/photos/shot?sha256=${sha256(bytes)}`,
    jpeg: bytes,
  });
  expect(await documentFiles.uriOf(path)).toBe(`file://${root}/after/${path}`);
});

test('a written file is listed by its relative path, until it is removed', async () => {
  expect(await documentFiles.list('photos/amina')).toEqual([]);
  await documentFiles.write(path, bytes);
  expect([
    await documentFiles.list('photos/amina'),
    await documentFiles.sha256(path),
  ]).toEqual([[{path, writtenAt: 5}], sha256(bytes)]);
  await documentFiles.remove(path);
  expect(await documentFiles.exists(path)).toBe(false);
});
