import { configure } from '@testing-library/react-native';
import { setUpTests } from 'react-native-reanimated';

jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

setUpTests();
// In fake time, so a slow machine does not change the outcome.
configure({ asyncUtilTimeout: 3000 });

// Friday, 12:00 in Turkey.
beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-08T09:00:00Z') }));
afterEach(() => jest.clearAllTimers());
