import { registerRootComponent } from 'expo';

import { App } from './App';
import { createApi } from './services/createApi';
import { createStore } from './store/createStore';
import { runBackgroundSync } from './store/sync/backgroundSync';

/**
 * Called once by an entry point. The store exists before anything renders, because the OS starts
 * the background task without a UI.
 */
export function registerApp({ adapters, apiBaseUrl }) {
  const api = createApi({ baseUrl: apiBaseUrl, httpTransport: adapters.httpTransport });
  const { store } = createStore({ adapters, api });

  adapters.backgroundTask.define(async () => {
    const { value: hasSucceeded } = await store.dispatch(runBackgroundSync());
    return Boolean(hasSucceeded);
  });

  registerRootComponent(function Root() {
    return <App store={store} adapters={adapters} api={api} />;
  });
}
