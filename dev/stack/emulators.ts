import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {
  cpSync,
  createWriteStream,
  mkdirSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import {resolve} from 'node:path';
import {functions} from '../../firebase.json';
import {bundleFunctions} from '../../scripts/bundle-functions';
import {loopback, noMetadataServer, ports, projectId} from '../addresses';

export interface Running {
  ready: Promise<unknown>;
  stop(): Promise<unknown>;
}

const FOLDER = 'build/emulators';
const LOG = `${FOLDER}/emulators.log`;

/** Lays out a Firebase project of its own, with the real rules and a development entry. */
async function stage(entry: string): Promise<void> {
  rmSync(FOLDER, {recursive: true, force: true});
  await bundleFunctions(entry, `${FOLDER}/functions`);
  for (const file of ['firestore.rules', 'functions/package.json']) {
    cpSync(file, `${FOLDER}/${file}`);
  }
  const at = (port: number) => ({host: loopback, port});
  const emulators = {
    auth: at(ports.auth),
    firestore: at(ports.firestore),
    functions: at(ports.functions),
    ui: {enabled: false},
    singleProjectMode: false,
  };
  writeFileSync(
    `${FOLDER}/firebase.json`,
    JSON.stringify({
      firestore: {rules: 'firestore.rules'},
      functions,
      emulators,
    }),
  );

  // The CLI fetches its message of the day unless its settings hold a recent one.
  mkdirSync(`${FOLDER}/configstore`);
  writeFileSync(
    `${FOLDER}/configstore/firebase-tools.json`,
    JSON.stringify({motd: {fetched: Date.now()}}),
  );
}

export async function startEmulators(entry: string): Promise<Running> {
  await stage(entry);
  const child = spawn(
    'firebase',
    [
      'emulators:start',
      '--only',
      'auth,firestore,functions',
      '--project',
      projectId,
    ],
    {
      cwd: FOLDER,
      env: {
        ...process.env,
        ...noMetadataServer,
        NO_UPDATE_NOTIFIER: '1',
        XDG_CONFIG_HOME: resolve(FOLDER),
        FUNCTIONS_DISCOVERY_TIMEOUT: '120',
      },
      stdio: ['ignore', 'pipe', 'pipe'],
      // Out of the terminal's reach: a second Ctrl-C would make the CLI leave Java running.
      detached: true,
    },
  );
  const log = createWriteStream(LOG);
  child.stdout.pipe(log, {end: false});
  child.stderr.pipe(log, {end: false});
  const exited = once(child, 'exit');

  return {
    ready: new Promise((done, fail) => {
      child.stdout.on(
        'data',
        (text: Buffer) => text.includes('All emulators ready') && done(null),
      );
      void exited.then(() =>
        fail(new Error(`The emulators did not start. See ${LOG}.`)),
      );
    }),
    stop() {
      child.kill('SIGINT');
      return exited;
    },
  };
}
