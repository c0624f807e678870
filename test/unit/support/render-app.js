import {act, fireEvent, render, screen} from '@testing-library/react-native';
import 'react-native-gesture-handler/jestSetup';
import {App} from '../../../App';
import {pass} from './handset';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

export const settle = (ms = 50) => act(() => pass(ms));

export async function tap(name, role = 'button') {
  fireEvent.press(screen.getAllByRole(role, {name}).at(-1));
  await settle();
}

/** Relaunches a handset's app with its screens, through React Native's own components. */
export async function renderApp(phone, standIns) {
  const gps = {
    watchers: new Set(),
    async report(metresNorth, changes) {
      const fix = {
        lat: 12.09 + metresNorth / 111_195,
        lng: 8.43,
        accuracyM: 10,
        at: Date.now(),
        mocked: false,
        ...changes,
      };
      act(() => gps.watchers.forEach(watcher => watcher(fix)));
      await settle();
    },
  };
  const location = {
    check: async () => null,
    request: async () => null,
    watch: onFix =>
      gps.watchers.add(onFix) && (() => gps.watchers.delete(onFix)),
  };
  render(
    <App
      services={{
        ...phone.boot(),
        location,
        keepAwake: () => () => {},
        ...standIns,
      }}
    />,
  );
  await settle();
  await settle();
  return gps;
}
