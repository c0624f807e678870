import {ports} from '../addresses';
import {startEmulators, type Running} from './emulators';
import {checkPrerequisites} from './prerequisites';

interface Stack {
  functionsEntry?: string;
  /** Serves the app to a browser, for work that needs one. */
  preview?(): Promise<Running>;
}

/** Runs `work` against the emulators, then ends everything and exits with the code that it gives. */
export function withStack(
  {functionsEntry = 'dev/functions.ts', preview}: Stack,
  work: () => Promise<number>,
): void {
  const starting: Promise<Running>[] = [];
  let ending: Promise<never> | undefined;
  const end = (code: number) =>
    (ending ??= Promise.allSettled(
      starting.map(async part => (await part).stop()),
    ).then(() => process.exit(code)));
  const fail = (error: Error) => {
    if (!ending) {
      console.error(error.message);
    }
    return end(1);
  };

  async function run() {
    await checkPrerequisites([
      ...(preview ? [ports.preview] : []),
      ports.auth,
      ports.firestore,
      ports.functions,
    ]);
    console.log('Starting the emulators. This takes about half a minute.');
    starting.push(
      startEmulators(functionsEntry),
      ...(preview ? [preview()] : []),
    );
    await Promise.all(starting.map(async part => (await part).ready));
    return work();
  }

  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signal, () => end(130));
  }
  process.on('uncaughtException', fail);
  run().then(end, fail);
}
