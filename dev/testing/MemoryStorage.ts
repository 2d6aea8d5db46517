import type {EnumerableStorage} from '../../src/device/DeviceServices';

export class MemoryStorage implements EnumerableStorage {
  readonly entries = new Map<string, string>();
  /** Makes `setItem` reject. */
  isFull = false;
  /** Makes `getItem` and `getAllKeys` reject. */
  isUnreadable = false;
  /** `setItem` and `removeItem` reject once this many of them have succeeded. */
  remainingWriteCount = Infinity;

  async getAllKeys(): Promise<string[]> {
    this.assertReadable();
    return [...this.entries.keys()].sort();
  }

  async getItem(key: string): Promise<string | null> {
    this.assertReadable();
    return this.entries.get(key) ?? null;
  }

  async setItem(key: string, value: string): Promise<void> {
    if (this.isFull) {
      throw new Error(`cannot write key ${key}: storage is full`);
    }
    this.countWrite(key);
    this.entries.set(key, value);
  }

  async removeItem(key: string): Promise<void> {
    this.countWrite(key);
    this.entries.delete(key);
  }

  private assertReadable(): void {
    if (this.isUnreadable) {
      throw new Error('storage is unreadable');
    }
  }

  private countWrite(key: string): void {
    if (this.remainingWriteCount === 0) {
      throw new Error(`cannot write key ${key}: remainingWriteCount is 0`);
    }
    this.remainingWriteCount -= 1;
  }
}
