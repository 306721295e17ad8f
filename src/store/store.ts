import {
  combineReducers,
  configureStore,
  type ThunkAction,
  type UnknownAction,
} from '@reduxjs/toolkit';
import { persistReducer } from 'redux-persist';
import { api } from '../api/generatedApi';
import type { StoreContext } from './context';
import { deviceSlice } from './slices/deviceSlice';
import { outboxSlice } from './slices/outboxSlice';
import { parkWorkSlice } from './slices/parkWorkSlice';
import { preferencesSlice } from './slices/preferencesSlice';
import { responsesSlice } from './slices/responsesSlice';

function createRootReducer({ services, session }: StoreContext) {
  // With a timeout, redux-persist overwrites the stored state after a slow read.
  const persistence = { storage: services.cacheStorage, version: 1, timeout: 0 };
  return combineReducers({
    api: api.reducer,
    responses: responsesSlice.reducer,
    outbox: outboxSlice.reducer,
    parkWork: parkWorkSlice.reducer,
    device: persistReducer({ ...persistence, key: 'device' }, deviceSlice.reducer),
    preferences: persistReducer(
      { ...persistence, key: `preferences:${session?.userId ?? 'anonymous'}` },
      preferencesSlice.reducer,
    ),
  });
}

/** Each session has its own store, so a late response can never reach the next user. */
export function createAppStore(context: StoreContext) {
  return configureStore({
    reducer: createRootReducer(context),
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: context },
        // These development checks walk thousands of cached tasks on every action.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(api.middleware),
  });
}

export type RootState = ReturnType<ReturnType<typeof createRootReducer>>;
export type AppStore = ReturnType<typeof createAppStore>;
export type AppDispatch = AppStore['dispatch'];
export type AppThunk<Result = void> = ThunkAction<Result, RootState, StoreContext, UnknownAction>;
