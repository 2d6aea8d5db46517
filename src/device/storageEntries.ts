import type {EnumerableStorage} from './DeviceServices';

async function listKeys(storage: EnumerableStorage, prefix: string): Promise<string[]> {
  return (await storage.getAllKeys()).filter(key => key.startsWith(prefix));
}

/** Returns the values whose key starts with `prefix`, by the rest of the key. */
export async function readEntries(
  storage: EnumerableStorage,
  prefix: string,
): Promise<Map<string, string>> {
  const entries = new Map<string, string>();
  const keys = await listKeys(storage, prefix);
  await Promise.all(
    keys.map(async key => {
      const value = await storage.getItem(key);
      if (value !== null) {
        entries.set(key.slice(prefix.length), value);
      }
    }),
  );
  return entries;
}

export async function removeEntries(storage: EnumerableStorage, prefix: string): Promise<void> {
  const keys = await listKeys(storage, prefix);
  await Promise.all(keys.map(key => storage.removeItem(key)));
}

/** Serializes `value` with the version of its format, which a later release migrates from. */
export function serializeVersioned(formatVersion: number, value: unknown): string {
  return JSON.stringify({formatVersion, value});
}

/** Returns null when `json` is damaged or has another format version. */
export function parseVersioned<Value>(formatVersion: number, json: string | null): Value | null {
  try {
    const envelope: {formatVersion: number; value: Value} | null = JSON.parse(json ?? 'null');
    return envelope?.formatVersion === formatVersion ? envelope.value : null;
  } catch {
    return null;
  }
}
