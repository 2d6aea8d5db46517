import type {CacheEntry, ResponseCache} from './responseCacheSlice';
import type {EnumerableStorage} from '../../device/DeviceServices';
import {
  parseVersioned,
  readEntries,
  removeEntries,
  serializeVersioned,
} from '../../device/storageEntries';

/** Increment when a cached response changes shape. Entries of another version are refetched. */
const FORMAT_VERSION = 1;
const KEY_PREFIX = 'cache/';

// AsyncStorage on Android holds 6 MB in all and 2 MB a key. The rest is left for the sync queue.
export const MAX_TOTAL_BYTES = 3_000_000;
const MAX_ENTRY_BYTES = 1_500_000;

interface SerializedEntry {
  json: string;
  byteCount: number;
}

const STARTUP_KEYS = ['profile', 'factors', 'vessels'];

/** Orders entries: what the app needs to start, the assigned vessels' logs, then the newest. */
function rankEntries(cache: ResponseCache): [string, CacheEntry<unknown>][] {
  const vesselIds = cache.profile?.data.membership?.vesselIds ?? [];
  const assignedKeys = new Set(vesselIds.flatMap(id => [`voyages/${id}`, `reports/${id}`]));
  const entries: [string, CacheEntry<unknown>][] = Object.entries(cache);
  return entries.sort(
    ([leftKey, left], [rightKey, right]) =>
      Number(STARTUP_KEYS.includes(rightKey)) - Number(STARTUP_KEYS.includes(leftKey)) ||
      Number(assignedKeys.has(rightKey)) - Number(assignedKeys.has(leftKey)) ||
      right.fetchedAtMs - left.fetchedAtMs,
  );
}

/** Keeps a size-bounded copy of one user's response cache on the phone. */
export class ResponseCacheStorage {
  private readonly keyPrefix: string;
  private readonly serializedEntries = new WeakMap<CacheEntry<unknown>, SerializedEntry>();
  private storedJsonByKey = new Map<string, string>();
  private lastWrite: Promise<void> = Promise.resolve();

  constructor(
    private readonly storage: EnumerableStorage,
    userId: string,
  ) {
    this.keyPrefix = `${KEY_PREFIX}${userId}/`;
  }

  async loadCache(): Promise<ResponseCache> {
    this.lastWrite = this.removeOtherUsersEntries().catch(() => {});
    this.storedJsonByKey = await readEntries(this.storage, this.keyPrefix);
    const entries = [...this.storedJsonByKey].map(([key, json]) => [
      key,
      parseVersioned(FORMAT_VERSION, json),
    ]);
    return Object.fromEntries(entries.filter(([, entry]) => entry !== null));
  }

  /** A failed write is ignored: the server still has the data, and the next save tries again. */
  saveCache(cache: ResponseCache): Promise<void> {
    this.lastWrite = this.lastWrite.then(() => this.writeChanges(cache)).catch(() => {});
    return this.lastWrite;
  }

  async clearCache(): Promise<void> {
    await this.lastWrite;
    await removeEntries(this.storage, KEY_PREFIX);
  }

  /** A session that ended without a sign-out leaves its cache behind. */
  private async removeOtherUsersEntries(): Promise<void> {
    for (const key of await this.storage.getAllKeys()) {
      if (key.startsWith(KEY_PREFIX) && !key.startsWith(this.keyPrefix)) {
        await this.storage.removeItem(key);
      }
    }
  }

  private async writeChanges(cache: ResponseCache): Promise<void> {
    const jsonByKey = this.selectEntries(cache);
    for (const key of [...this.storedJsonByKey.keys()].filter(key => !jsonByKey.has(key))) {
      await this.storage.removeItem(this.keyPrefix + key);
      this.storedJsonByKey.delete(key);
    }
    for (const [key, json] of jsonByKey) {
      if (this.storedJsonByKey.get(key) !== json) {
        await this.storage.setItem(this.keyPrefix + key, json);
        this.storedJsonByKey.set(key, json);
      }
    }
  }

  private selectEntries(cache: ResponseCache): Map<string, string> {
    const jsonByKey = new Map<string, string>();
    let freeByteCount = MAX_TOTAL_BYTES;
    for (const [key, entry] of rankEntries(cache)) {
      const {json, byteCount} = this.serializeEntry(entry);
      if (byteCount <= Math.min(freeByteCount, MAX_ENTRY_BYTES)) {
        jsonByKey.set(key, json);
        freeByteCount -= byteCount;
      }
    }
    return jsonByKey;
  }

  private serializeEntry(entry: CacheEntry<unknown>): SerializedEntry {
    let serializedEntry = this.serializedEntries.get(entry);
    if (!serializedEntry) {
      const json = serializeVersioned(FORMAT_VERSION, entry);
      serializedEntry = {json, byteCount: new TextEncoder().encode(json).length};
      this.serializedEntries.set(entry, serializedEntry);
    }
    return serializedEntry;
  }
}
