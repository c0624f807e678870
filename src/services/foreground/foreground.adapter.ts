import {AppState} from 'react-native';
import type {Foreground} from './foreground.service';

export const appStateForeground: Foreground = {
  watch(listener) {
    const subscription = AppState.addEventListener('change', state =>
      listener(state === 'active'),
    );
    return () => subscription.remove();
  },
};
