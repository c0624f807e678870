import {createServer} from 'node:net';
import {findOnPath} from '../../scripts/chromium';
import {loopback} from '../addresses';

const programs = {
  firebase:
    'The Firebase CLI is missing: install it with "npm install --global firebase-tools@14".',
  java: 'Java is missing: the Firestore emulator needs version 17 or later.',
};

function requireFreePort(port: number): Promise<unknown> {
  return new Promise((resolve, reject) => {
    const server = createServer()
      .once('error', () =>
        reject(
          new Error(
            `Port ${port} is busy. Is "npm run dev" or "npm test" already running?`,
          ),
        ),
      )
      .listen(port, loopback, () => server.close(resolve));
  });
}

export async function checkPrerequisites(ports: number[]): Promise<void> {
  for (const [name, advice] of Object.entries(programs)) {
    if (!findOnPath(name)) {
      throw new Error(advice);
    }
  }
  await Promise.all(ports.map(requireFreePort));
}
