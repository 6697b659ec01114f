import { combineSlices, configureStore, createListenerMiddleware } from '@reduxjs/toolkit';

import { appLockSlice } from './appLock/slice';
import { startTrackingLocalFiles } from './attachments/localFiles';
import { attachmentsSlice } from './attachments/slice';
import { startUploading } from './attachments/uploads';
import { backupSlice } from './backup/slice';
import { startAwardingBadges } from './badges/listeners';
import { badgesSlice } from './badges/slice';
import { contentSlice } from './content/slice';
import { deviceSlice, todayChanged } from './device/slice';
import { createPersistor } from './persistence/createPersistor';
import { queryApi } from './queryApi';
import { startGeneratingRecords } from './records/generatedRecords';
import { queueSlice } from './records/queueSlice';
import { recordsSlice } from './records/recordsSlice';
import { startReminding } from './reminders/listeners';
import { remindersSlice } from './reminders/slice';
import { sessionSlice } from './session/slice';
import { handleUnauthorized } from './session/thunks';
import { startSyncing } from './sync/listeners';
import { syncSlice } from './sync/slice';
import { createApiClient } from '../services/api/client';
import { createTaskQueue } from '../services/taskQueue';

const reducer = combineSlices(
  appLockSlice,
  attachmentsSlice,
  backupSlice,
  badgesSlice,
  contentSlice,
  deviceSlice,
  queryApi,
  queueSlice,
  recordsSlice,
  remindersSlice,
  sessionSlice,
  syncSlice,
);

/** Creates the store. Thunks and listeners receive `services` as their extra argument. */
export function createStore(adapters) {
  const api = createApiClient({
    apiUrl: adapters.apiUrl,
    httpAdapter: adapters.httpAdapter,
    onUnauthorized: (error) => store.dispatch(handleUnauthorized(error)),
  });
  const services = { adapters, api, notificationQueue: createTaskQueue() };
  const { middleware, startListening } = createListenerMiddleware({ extra: services });

  const store = configureStore({
    reducer,
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        // These development checks walk every stored record on each action.
        immutableCheck: false,
        serializableCheck: { ignoreState: true, warnAfter: Infinity },
      })
        .prepend(middleware)
        .concat(queryApi.middleware),
  });
  services.persistor = createPersistor(store);

  startAwardingBadges(startListening);
  startGeneratingRecords(startListening);
  startReminding(startListening);
  startSyncing(startListening);
  startTrackingLocalFiles(startListening);
  startUploading(startListening);
  store.dispatch(todayChanged(adapters.clock.getNow()));
  return store;
}
