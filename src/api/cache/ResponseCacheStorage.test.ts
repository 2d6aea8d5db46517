import {MAX_TOTAL_BYTES, ResponseCacheStorage} from './ResponseCacheStorage';
import type {ResponseCache} from './responseCacheSlice';
import {MemoryStorage} from '../../../dev/testing/MemoryStorage';
import {buildUser} from '../../../dev/testing/TestFleet';

/** Three entries of this text fit into the cache, and four do not. */
const LARGE_TEXT = 'x'.repeat(900_000);

let storage: MemoryStorage;
let cacheStorage: ResponseCacheStorage;

/** Returns the entries `reports/0`, `reports/1` and so on, each newer than the one before. */
function buildReportEntries(texts: string[]): ResponseCache {
  const cache: ResponseCache = {};
  texts.forEach((nextCursor, index) => {
    cache[`reports/${index}`] = {data: {items: [], nextCursor}, fetchedAtMs: index + 1};
  });
  return cache;
}

function buildProfileEntry(vesselIds: string[]): ResponseCache {
  const membership = {
    companyId: 'company',
    companyName: '',
    adminNames: [],
    role: 'officer' as const,
    vesselIds,
  };
  return {profile: {data: {...buildUser('Officer'), membership}, fetchedAtMs: 0}};
}

async function listLoadedKeys() {
  return Object.keys(await new ResponseCacheStorage(storage, 'user-1').loadCache()).sort();
}

beforeEach(() => {
  storage = new MemoryStorage();
  cacheStorage = new ResponseCacheStorage(storage, 'user-1');
});

it('restores the saved entries with their fetch time', async () => {
  const cache = buildReportEntries(['a', 'b']);

  await cacheStorage.saveCache(cache);

  expect(await new ResponseCacheStorage(storage, 'user-1').loadCache()).toEqual(cache);
});

it('stays within MAX_TOTAL_BYTES for multi-byte text', async () => {
  await cacheStorage.saveCache(buildReportEntries(Array(8).fill('船'.repeat(300_000))));

  const byteCount = Buffer.byteLength([...storage.entries.values()].join(''));
  expect(byteCount).toBeLessThanOrEqual(MAX_TOTAL_BYTES);
});

it('evicts the least recently fetched entry', async () => {
  await cacheStorage.saveCache(buildReportEntries(Array(3).fill(LARGE_TEXT)));
  await cacheStorage.saveCache(buildReportEntries(Array(4).fill(LARGE_TEXT)));

  expect(await listLoadedKeys()).toEqual(['reports/1', 'reports/2', 'reports/3']);
});

it('prefers an assigned vessel’s reports to newer entries', async () => {
  const reportEntries = buildReportEntries(Array(4).fill(LARGE_TEXT));

  await cacheStorage.saveCache({...buildProfileEntry(['0']), ...reportEntries});

  expect(await listLoadedKeys()).toContain('reports/0');
});

it('keeps the profile when the assigned vessels’ reports fill the cache', async () => {
  const reportEntries = buildReportEntries(Array(3).fill('x'.repeat(MAX_TOTAL_BYTES / 3 - 100)));

  await cacheStorage.saveCache({...buildProfileEntry(['0', '1', '2']), ...reportEntries});

  expect(await listLoadedKeys()).toContain('profile');
});

it('skips an entry that exceeds Android’s limit for one key', async () => {
  await cacheStorage.saveCache(buildReportEntries(['x'.repeat(2_000_000)]));

  expect(await listLoadedKeys()).toEqual([]);
});

it('writes an entry on the next save after the storage was full', async () => {
  const cache = buildReportEntries(['a']);
  storage.isFull = true;
  await cacheStorage.saveCache(cache);
  storage.isFull = false;

  await cacheStorage.saveCache(cache);

  expect(await listLoadedKeys()).toEqual(['reports/0']);
});

it('ignores an entry of another format version', async () => {
  storage.entries.set('cache/user-1/vessels', '{"formatVersion":0,"value":{"data":[]}}');

  expect(await listLoadedKeys()).toEqual([]);
});

it('removes the entries that another user left behind', async () => {
  await new ResponseCacheStorage(storage, 'user-2').saveCache(buildReportEntries(['a']));

  await cacheStorage.saveCache(await cacheStorage.loadCache());

  expect(storage.entries.size).toBe(0);
});

it('leaves the queue when it clears the cache', async () => {
  storage.entries.set('queue/user-1/item', '{}');
  cacheStorage.saveCache(buildReportEntries(['a']));

  await cacheStorage.clearCache();

  expect([...storage.entries.keys()]).toEqual(['queue/user-1/item']);
});
