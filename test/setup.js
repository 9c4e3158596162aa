import { setUpTests } from 'react-native-reanimated';

import { reportError } from '../src/services/reportError';
import { PHONE_SIZE, setDeviceLocale, setWindowSize } from './deviceSettings';

setUpTests();

// redux-persist logs a failed write itself, also one that a test injected.
const logError = console.error;
console.error = (...args) => args.some((arg) => arg?.isInjected) || logError(...args);

beforeEach(() => {
  setDeviceLocale('en-US');
  setWindowSize(PHONE_SIZE);
  reportError.mockClear();
});

// The sagas survive a defect by reporting it, which must not let a test pass.
afterEach(() => {
  const defect = reportError.mock.calls.flat().find((error) => !error.isInjected);
  if (defect) {
    throw defect;
  }
});
