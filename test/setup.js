import { setUpTests } from 'react-native-reanimated';

import { reportError } from '../src/services/reportError';
import { PHONE_SIZE, setDeviceLocale, setWindowSize } from './deviceSettings';

setUpTests();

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
