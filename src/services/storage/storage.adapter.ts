import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import type {PhoneStorage} from './storage.service';

export const phoneStorage: PhoneStorage = {
  current: createAsyncStorage('lotseal-current'),
  history: createAsyncStorage('lotseal-history'),
};
