import { AppState } from 'react-native';

// iOS reports 'inactive' while a permission dialog or the app switcher covers the app.
const FOREGROUND_STATES = ['active', 'inactive'];

function isActive() {
  return FOREGROUND_STATES.includes(AppState.currentState);
}

function subscribe(listener) {
  let wasActive = isActive();
  const subscription = AppState.addEventListener('change', (state) => {
    if (FOREGROUND_STATES.includes(state) !== wasActive) {
      wasActive = !wasActive;
      listener(wasActive);
    }
  });
  return () => subscription.remove();
}

export const appState = { isActive, subscribe };
