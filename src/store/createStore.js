import { configureStore } from '@reduxjs/toolkit';
import { persistStore } from 'redux-persist';
import { createSagaMiddleware } from 'redux-saga';

import { createCredentialStorage } from '../services/credentialStorage';
import { createRecordStorage } from '../services/recordStorage';
import { withPersistence } from './persistence';
import { rootReducer } from './rootReducer';
import { runRootSaga } from './rootSaga';

/** Creates the store and starts restoration. `stop` cancels the sagas that the store started. */
export function createStore({ adapters, api }) {
  const sagaMiddleware = createSagaMiddleware({
    context: {
      adapters,
      api,
      credentialStorage: createCredentialStorage(adapters.secureStorage),
      recordStorage: createRecordStorage(adapters.keyValueStorage),
      locks: new Map(),
      flushCache: () => persistor.flush(),
    },
  });
  const runSaga = (...args) => sagaMiddleware.run(...args);

  const store = configureStore({
    reducer: withPersistence(rootReducer, adapters.keyValueStorage),
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: { runSaga } },
        // Both checks walk the whole ticket cache on every keystroke of a development build.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(sagaMiddleware),
  });
  const persistor = persistStore(store);
  const rootTask = runSaga(runRootSaga);

  return { store, stop: () => rootTask.cancel() };
}
