import type {Persistence, ReactNativeAsyncStorage} from 'firebase/auth';

// The package exports this in its React Native build, and publishes the browser's types.
declare module 'firebase/auth' {
  export function getReactNativePersistence(
    storage: ReactNativeAsyncStorage,
  ): Persistence;
}
