import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';
import type {KeepAwake} from './keep-awake.service';

export const keepScreenAwake: KeepAwake = () => {
  activateKeepAwake();
  return deactivateKeepAwake;
};
