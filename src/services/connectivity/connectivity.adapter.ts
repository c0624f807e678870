import NetInfo from '@react-native-community/netinfo';
import type {Connectivity} from './connectivity.service';

// The library's own probe calls a third party. Whether our server answers is what counts.
NetInfo.configure({reachabilityShouldRun: () => false});

export const netInfoConnectivity: Connectivity = {
  watch(listener) {
    let last = '';
    return NetInfo.addEventListener(({isConnected, type}) => {
      // It also reports each change of signal strength.
      const network = `${type} ${isConnected}`;
      if (network !== last) {
        last = network;
        listener(isConnected !== false);
      }
    });
  },
};
