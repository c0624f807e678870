import {emulatorEnvironment} from '../../../dev/addresses';

jest.mock('firebase-functions/logger');

Object.assign(process.env, emulatorEnvironment);
