import { AppState } from 'react-native';

import { appState } from './appState';

test.each([
  ['active', true],
  ['inactive', true],
  ['background', false],
  ['unknown', false],
])('state "%s" means isActive = %s', (state, isActive) => {
  AppState.currentState = state;

  expect(appState.isActive()).toBe(isActive);
});

test('reports only changes between the foreground and the background', () => {
  AppState.currentState = 'active';
  const listener = jest.fn();
  appState.subscribe(listener);
  const [, emitState] = AppState.addEventListener.mock.lastCall;

  ['inactive', 'active', 'inactive', 'background', 'active'].forEach((state) => emitState(state));

  expect(listener.mock.calls).toEqual([[false], [true]]);
});
