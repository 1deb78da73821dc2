import {
  configureStore,
  isAction,
  type Middleware,
  type Reducer,
  type Store,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import {
  FLUSH,
  PERSIST,
  persistStore,
  REHYDRATE,
  type Persistor,
} from 'redux-persist';
import type { KeyValueStorage } from '../core/storage/keyValueStorage';
import type { PersistenceOptions } from './persistSlice';
import { invalidDataFound, storageWriteFailed } from './storageStatusSlice';
import { createWriteQueue } from './writeQueue';

export type PersistedStore<State> = Store<State> & {
  dispatch: ThunkDispatch<State, undefined, UnknownAction>;
  /** Writes every pending change. Resolves with false if a write failed. */
  flushStorage(): Promise<boolean>;
};

interface PersistedStoreOptions<State> {
  keyValueStorage: KeyValueStorage;
  /** The root reducer must include `storageStatusSlice`. */
  createRootReducer: (options: PersistenceOptions) => Reducer<State>;
  /** Actions whose changes wait for their slice's throttle. All others are written at once. */
  throttledActionTypes?: readonly string[];
}

/** Resolves with the store after every slice has been rehydrated. */
export async function createPersistedStore<State>({
  keyValueStorage,
  createRootReducer,
  throttledActionTypes = [],
}: PersistedStoreOptions<State>): Promise<PersistedStore<State>> {
  const unflushedActionTypes = [
    PERSIST,
    REHYDRATE,
    FLUSH,
    storageWriteFailed.type,
    ...throttledActionTypes,
  ];
  const writeQueue = createWriteQueue(keyValueStorage, () => {
    store.dispatch(storageWriteFailed());
  });
  let hasInvalidData = false;

  async function flushStorage(): Promise<boolean> {
    await persistor.flush();
    return writeQueue.writePendingValues();
  }

  const flushMiddleware: Middleware = () => next => action => {
    const result = next(action);
    if (isAction(action) && !unflushedActionTypes.includes(action.type)) {
      flushStorage();
    }
    return result;
  };

  const store = configureStore({
    reducer: createRootReducer({
      keyValueStorage,
      onInvalidData: () => {
        hasInvalidData = true;
      },
      writeQueue,
    }),
    // The development checks walk the whole state on each action, and log parts of it.
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        immutableCheck: false,
        serializableCheck: false,
      }).concat(flushMiddleware),
    devTools: false,
  });

  const persistor = await new Promise<Persistor>(resolve => {
    const newPersistor = persistStore(store, null, () => resolve(newPersistor));
  });
  if (hasInvalidData) {
    store.dispatch(invalidDataFound());
  }
  return { ...store, flushStorage };
}
