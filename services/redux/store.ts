import { combineReducers, configureStore, type Store } from '@reduxjs/toolkit';
import type { Services } from '@/services/createServices';
import type { Database } from '@/services/database/database';
import { editorReducer, type EditorState } from './editorSlice';
import { servicesApi } from './servicesApi';

export interface RootState {
  editor: EditorState;
}

export type AppStore = Pick<Store<RootState>, 'dispatch' | 'getState' | 'subscribe'> & Store;

export function createAppStore(database: Database, getServices: () => Services): AppStore {
  const store = configureStore({
    reducer: combineReducers({
      editor: editorReducer,
      [servicesApi.reducerPath]: servicesApi.reducer,
    }),
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: getServices },
        // Both checks walk the whole open document on every keystroke.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(servicesApi.middleware),
  });
  database.subscribe((topics) => store.dispatch(servicesApi.util.invalidateTags(topics)));
  return store;
}
