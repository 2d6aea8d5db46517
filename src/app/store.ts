import {
  combineSlices,
  configureStore,
  type Store,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';

import type {ApiClient} from '../api/ApiClient';
import {api} from '../api/api';
import {type ResponseCache, responseCacheSlice} from '../api/cache/responseCacheSlice';
import {connectionSlice} from '../api/connectionSlice';
import {queueSlice} from '../sync/queueSlice';

const rootReducer = combineSlices(api, responseCacheSlice, connectionSlice, queueSlice);

export type RootState = ReturnType<typeof rootReducer>;
export type AppDispatch = ThunkDispatch<RootState, ApiClient, UnknownAction>;
export type AppStore = Store<RootState> & {dispatch: AppDispatch};

/** Each sign-in gets a new store, so no state can pass from one account to the next. */
export function createStore(client: ApiClient, responseCache: ResponseCache): AppStore {
  return configureStore({
    reducer: rootReducer,
    preloadedState: {responseCache},
    middleware: getDefaultMiddleware =>
      // The two development checks walk the whole state on each action, too slow for a large fleet.
      getDefaultMiddleware({
        thunk: {extraArgument: client},
        immutableCheck: false,
        serializableCheck: false,
      }).concat(api.middleware),
  });
}
