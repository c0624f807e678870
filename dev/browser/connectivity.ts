import type {Connectivity} from '../../src/services/connectivity/connectivity.service';
import {readWorld} from '../world';

// Airplane mode really cuts the app off: its requests go to a port that browsers refuse.
const NOWHERE = 'http://127.0.0.1:1/';
const routed = <Address>(address: Address) =>
  readWorld().airplane ? NOWHERE : address;

const onlineFetch = window.fetch;
window.fetch = (address: RequestInfo | URL, options?: RequestInit) =>
  onlineFetch(routed(address), options);
window.XMLHttpRequest = class extends XMLHttpRequest {
  open(method: string, address: string | URL) {
    super.open(method, routed(address));
  }
};

export const connectivity: Connectivity = {
  watch(listener) {
    const watching = new AbortController();
    let last: boolean | undefined;
    const report = () => {
      const connected = navigator.onLine && !readWorld().airplane;
      if (connected !== last) {
        last = connected;
        listener(connected);
      }
    };
    for (const event of ['online', 'offline', 'storage']) {
      window.addEventListener(event, report, {signal: watching.signal});
    }
    report();
    return () => watching.abort();
  },
};
