import type {AxiosInstance} from 'axios';
import {AppState} from 'react-native';

import {type AppStore, createStore} from './store';
import {ApiClient} from '../api/ApiClient';
import {api} from '../api/api';
import {ResponseCacheStorage} from '../api/cache/ResponseCacheStorage';
import {cacheReport, cacheVoyage} from '../api/cache/responseCacheSlice';
import {selectIsReachable, setReachability} from '../api/connectionSlice';
import {type Credentials, writeCredentials} from '../api/credentials';
import {showFailureToast} from '../api/failureMessages';
import type {NoonReport, Voyage} from '../api/generated';
import type {DeviceServices} from '../device/DeviceServices';
import type {SyncServices} from '../sync/SyncContext';
import {SyncQueue} from '../sync/SyncQueue';
import {SyncWorker} from '../sync/SyncWorker';
import {setQueueItems, setSendingItemIds} from '../sync/queueSlice';

const OFFLINE_POLL_INTERVAL_MS = 20_000;

/** Everything that exists for one signed-in user. */
export interface SessionRuntime {
  store: AppStore;
  client: ApiClient;
  sync: SyncServices;
  /** Ends all background work. */
  stopRuntime: () => void;
  clearCache: () => Promise<void>;
}

interface RuntimeOptions {
  device: DeviceServices;
  http: AxiosInstance;
  credentials: Credentials;
  onSessionExpire: () => void;
}

/** Refreshes on reconnect, on return to the foreground, and periodically while offline. */
function subscribeToRefreshTriggers(
  device: DeviceServices,
  store: AppStore,
  refreshData: () => void,
): () => void {
  let wasConnected = true;
  const unsubscribeConnectivity = device.subscribeToConnectivity(isConnected => {
    if (!isConnected) {
      store.dispatch(setReachability(false));
    } else if (!wasConnected) {
      refreshData();
    }
    wasConnected = isConnected;
  });
  const appStateSubscription = AppState.addEventListener('change', appState => {
    if (appState === 'active') {
      refreshData();
    }
  });
  const pollTimer = setInterval(() => {
    if (!selectIsReachable(store.getState())) {
      refreshData();
    }
  }, OFFLINE_POLL_INTERVAL_MS);

  return () => {
    unsubscribeConnectivity();
    appStateSubscription.remove();
    clearInterval(pollTimer);
  };
}

function subscribeToCacheChanges(store: AppStore, storage: ResponseCacheStorage): () => void {
  let savedCache = store.getState().responseCache;
  return store.subscribe(() => {
    const {responseCache} = store.getState();
    if (responseCache !== savedCache) {
      savedCache = responseCache;
      storage.saveCache(responseCache);
    }
  });
}

function cacheStoredRecord(store: AppStore, data: NoonReport | Voyage): void {
  const fetchedAtMs = Date.now();
  if ('reportTime' in data) {
    store.dispatch(cacheReport({data, fetchedAtMs}));
    store.dispatch(api.util.updateQueryData('getNoonReport', {id: data.id}, () => data));
  } else {
    store.dispatch(cacheVoyage({data, fetchedAtMs}));
  }
}

/** Needs no network. Rejects when the phone's storage is unreadable. */
export async function startSessionRuntime(options: RuntimeOptions): Promise<SessionRuntime> {
  const {device, http, credentials, onSessionExpire} = options;
  const {userId} = credentials;
  const queue = new SyncQueue(device, userId);
  const cacheStorage = new ResponseCacheStorage(device.storage, userId);
  const [responseCache] = await Promise.all([cacheStorage.loadCache(), queue.loadItems()]);
  let isActive = true;

  const client = new ApiClient(http, credentials, {
    onTokensChange: tokens => {
      if (isActive) {
        // A failed write costs at most a new sign-in after a restart, so this run goes on.
        writeCredentials(device.secureStorage, {...tokens, userId}).catch(() => {});
      }
    },
    onSessionExpire: () => isActive && onSessionExpire(),
    onReachabilityChange: isReachable => store.dispatch(setReachability(isReachable)),
  });
  const store: AppStore = createStore(client, responseCache);
  const refetchQueries = (): unknown => store.dispatch(api.util.invalidateTags(['ServerData']));

  const worker = new SyncWorker({
    queue,
    client,
    photos: device.photos,
    listStoredVoyages: vesselId =>
      store.getState().responseCache[`voyages/${vesselId}`]?.data.items ?? [],
    onRecordStored: async stored => {
      cacheStoredRecord(store, stored);
      if (isActive) {
        await cacheStorage.saveCache(store.getState().responseCache);
      }
    },
    onItemFailed: failure => isActive && showFailureToast(failure),
    onSendingChange: itemIds => store.dispatch(setSendingItemIds(itemIds)),
    onRecordsSettled: refetchQueries,
  });

  function publishQueue(): void {
    store.dispatch(setQueueItems(queue.items));
    worker.flushQueue();
  }

  async function refreshData(): Promise<void> {
    worker.flushQueue();
    refetchQueries();
    await Promise.all(store.dispatch(api.util.getRunningQueriesThunk()));
  }

  const unsubscribeFunctions = [
    queue.subscribe(publishQueue),
    subscribeToCacheChanges(store, cacheStorage),
    subscribeToRefreshTriggers(device, store, refreshData),
  ];
  publishQueue();

  return {
    store,
    client,
    sync: {queue, flushQueue: () => worker.flushQueue(), refreshData},
    stopRuntime: () => {
      isActive = false;
      worker.stopSending();
      queue.closeQueue();
      unsubscribeFunctions.forEach(unsubscribe => unsubscribe());
    },
    clearCache: () => cacheStorage.clearCache(),
  };
}
