import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {test as base, chromium, expect} from '@playwright/test';
import {loopback} from '../../../dev/addresses';
import {assign, enrol} from '../../support/platform';
import {Phone} from './phone';

export {expect};

/** Every request to the emulators. The preview itself is served from localhost. */
export const toServer = url => url.hostname === loopback;

/** Uncaught errors and React's warnings. A failed request is how a test goes offline. */
function collectFaults(page) {
  const faults = [];
  page.on('pageerror', error => faults.push(error.message));
  page.on('console', message => {
    if (
      message.type() === 'error' &&
      !/Failed to load resource|@firebase|WebSocket/.test(message.text())
    ) {
      faults.push(message.text());
    }
  });
  return faults;
}

export const test = base.extend({
  // Playwright reads a fixture's needs from this pattern.
  inspector: async ({}, provide) => provide(await enrol()),

  async phone({page}, provide) {
    const faults = collectFaults(page);
    await provide(new Phone(page));
    expect(faults).toEqual([]);
  },

  /** A maize job with a matching entry, on the list of the signed-in phone. */
  async job({phone, inspector}, provide) {
    const job = await assign(inspector);
    await phone.signIn(inspector);
    await provide(job);
  },

  /** A phone with a browser of its own, which `killAndRelaunch` ends with SIGKILL. */
  async mortalPhone({launchOptions, viewport}, provide) {
    const profile = mkdtempSync(join(tmpdir(), 'lotseal-'));
    const boot = () =>
      chromium.launchPersistentContext(profile, {...launchOptions, viewport});
    let context = await boot();
    const phone = new Phone(context.pages()[0]);
    phone.killAndRelaunch = async () => {
      const session = await context.browser().newBrowserCDPSession();
      const {processInfo} = await session.send('SystemInfo.getProcessInfo');
      const closed = context.waitForEvent('close');
      process.kill(
        -processInfo.find(({type}) => type === 'browser').id,
        'SIGKILL',
      );
      await closed;
      context = await boot();
      [phone.page] = context.pages();
      await phone.launch();
    };
    await provide(phone);
    await context.close();
    rmSync(profile, {recursive: true, force: true});
  },
});
