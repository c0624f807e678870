import {SECOND} from '../../../domain';
import {ignore} from '../../shared/utils/async.utils';
import {
  observable,
  stopAll,
  type Stop,
} from '../../shared/utils/observable.utils';
import type {TrustedClock} from '../clock/clock.trusted';
import type {Services} from '../services.types';

export type LinkStatus =
  | 'connecting'
  | 'online'
  | 'offline'
  | 'unreachable'
  | 'signed-out'
  | 'suspended';

interface LinkFacts {
  /** What the phone says of its network. It picks the words; `answering` is the truth. */
  connected: boolean;
  answering: boolean | null;
  /** Whether the jobs listener is in step with the server. */
  live: boolean;
  stalled: boolean;
  signedIn: boolean;
  active: boolean;
}

export type Link = ReturnType<typeof createLink>;

const PROBE_EVERY = 3 * SECOND;
const STALLED_AFTER = 12 * SECOND;

function statusFrom(facts: LinkFacts): LinkStatus {
  if (!facts.active) {
    return 'suspended';
  }
  if (!facts.connected && !facts.answering) {
    return 'offline';
  }
  if (!facts.signedIn) {
    return 'signed-out';
  }
  if (facts.answering === false || facts.stalled) {
    return 'unreachable';
  }
  return facts.live ? 'online' : 'connecting';
}

/** Knows whether the server can be reached, and notices when it comes back. */
export function createLink(
  services: Pick<Services, 'server' | 'connectivity' | 'foreground'>,
  clock: TrustedClock,
) {
  let facts: LinkFacts = {
    connected: true,
    answering: null,
    live: false,
    stalled: false,
    signedIn: true,
    active: true,
  };
  const status = observable(statusFrom(facts));
  /** Changes each time that it is worth trying the network again, or resting it. */
  const network = observable({on: true});
  let started = false;
  let probes = 0;
  let nextProbe: ReturnType<typeof setTimeout> | undefined;
  let stall: ReturnType<typeof setTimeout> | undefined;

  function report(change: Partial<LinkFacts>) {
    facts = {...facts, ...change};
    status.set(statusFrom(facts));
  }

  /** Asks the server for the time, and keeps asking while a network gives no answer. */
  async function probe(): Promise<void> {
    const own = ++probes;
    clearTimeout(nextProbe);
    const serverMs = await services
      .server()
      .then(server => server.time())
      .catch(ignore);
    if (own !== probes || !started) {
      return;
    }
    if (serverMs === undefined) {
      nextProbe = facts.connected ? setTimeout(probe, PROBE_EVERY) : undefined;
    } else {
      clock.sight(serverMs);
      if (facts.answering === false) {
        network.set({on: true});
      }
    }
    report({answering: serverMs !== undefined});
  }

  function setLive(live: boolean) {
    clearTimeout(stall);
    if (!live) {
      stall = setTimeout(() => report({stalled: true}), STALLED_AFTER);
    }
    report({live, stalled: false});
  }

  function refresh(): Promise<void> {
    report({answering: null});
    setLive(false);
    network.set({on: true});
    return probe();
  }

  function start(): Stop {
    started = true;
    let isFirstReport = true;
    setLive(false);
    void probe();
    return stopAll([
      services.connectivity.watch(connected => {
        report({connected});
        if (!connected) {
          report({answering: false});
          network.set({on: false});
          void probe();
        } else if (!isFirstReport) {
          void refresh();
        }
        isFirstReport = false;
      }),
      services.foreground.watch(inFront => inFront && refresh()),
      () => {
        started = false;
        clearTimeout(nextProbe);
        clearTimeout(stall);
      },
    ]);
  }

  return {
    status,
    network,
    report,
    setLive,
    isLive: () => facts.live,
    probe,
    refresh,
    start,
  };
}
