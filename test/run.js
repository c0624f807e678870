// Starts the emulators, runs the named suites against them, and stops them.
// What follows the names goes to the runner: `npm run test:e2e -- -g acceptance`.
import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {startPreview} from '../dev/stack/preview';
import {withStack} from '../dev/stack/with-stack';

const runners = {
  server: rest => [
    'jest',
    ...rest,
    '--runInBand',
    '--selectProjects',
    'server',
  ],
  e2e: rest => ['playwright', 'test', ...rest],
};

const args = process.argv.slice(2);
const suites = args.filter(arg => arg in runners);
const rest = args.filter(arg => !(arg in runners));

withStack(
  {preview: suites.includes('e2e') ? startPreview : undefined},
  async () => {
    let failed = false;
    for (const suite of suites) {
      const [program, ...options] = runners[suite](rest);
      const [code] = await once(
        spawn(program, options, {stdio: 'inherit'}),
        'exit',
      );
      failed ||= code !== 0;
    }
    return failed ? 1 : 0;
  },
);
