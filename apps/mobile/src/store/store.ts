import { configureStore } from "@reduxjs/toolkit";
import { type PersistConfig, type Persistor, persistReducer, persistStore } from "redux-persist";

import { checkCache } from "./cache-check";
import { deviceStorage } from "./device-storage";
import { rootReducer, type State } from "./state";

const persistence: PersistConfig<State> & { deserialize: boolean } = {
  key: "leeway",
  version: 1,
  whitelist: ["synced", "pendingLink", "reminders"],
  storage: deviceStorage,
  serialize: false,
  deserialize: false,
  migrate: checkCache,
  // After its default of 5 s, a slow read would be overwritten with an empty state.
  timeout: 0,
};

export const store = configureStore({
  reducer: persistReducer(persistence, rootReducer),
  // Both development checks walk the whole plan on every action.
  middleware: (defaults) => defaults({ serializableCheck: false, immutableCheck: false }),
});

let persistor: Persistor;

/** Settles once the cache has been read into the store. */
export const cacheOpened = new Promise<void>((resolve) => {
  persistor = persistStore(store, null, resolve);
});

/** Settles once every change so far is on the device. */
export const cacheStored = () => persistor.flush();
