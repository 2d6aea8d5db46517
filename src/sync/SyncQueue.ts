import {applyEdit} from './itemTransitions';
import type {ItemFields, QueueItem, RecordBase, RecordItem} from './queueItems';
import type {NoonReportRecord} from '../../core/noonReport/noonReportSchemas';
import type {VoyageRecord} from '../../core/voyage/voyageSchemas';
import type {DeviceServices} from '../device/DeviceServices';
import {parseVersioned, readEntries, serializeVersioned} from '../device/storageEntries';

/** A change to `QueueItem` needs a new version, and a migration from this one in `loadItems`. */
const FORMAT_VERSION = 1;

/**
 * One user's unsent reports, voyages and photos. Each item has its own storage key. A method resolves
 * only after its change is stored, and rejects when it cannot be.
 */
export class SyncQueue {
  /** Oldest first. The array is replaced on every change. */
  items: readonly QueueItem[] = [];
  /** Stored items that could not be parsed. They stay in storage. */
  unreadableItemCount = 0;

  private readonly keyPrefix: string;
  private readonly listeners = new Set<() => void>();
  private lastOperation: Promise<unknown> = Promise.resolve();
  private isClosed = false;

  constructor(
    private readonly device: Pick<DeviceServices, 'storage' | 'photos'>,
    userId: string,
  ) {
    this.keyPrefix = `queue/${userId}/`;
  }

  async loadItems(): Promise<void> {
    const entries = await readEntries(this.device.storage, this.keyPrefix);
    const items = [...entries.values()].flatMap(
      json => parseVersioned<QueueItem>(FORMAT_VERSION, json) ?? [],
    );
    this.unreadableItemCount = entries.size - items.length;
    this.items = items.sort((left, right) => left.sequence - right.sequence);
  }

  /** Refuses further changes, so that a late response cannot overwrite the next session's items. */
  closeQueue(): void {
    this.isClosed = true;
  }

  /** Calls `listener` after each change. Returns the function that unsubscribes. */
  subscribe(listener: () => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  /** `base` is null for a new report. Its photos that are still on the phone are queued with it. */
  saveReport(record: NoonReportRecord, base: RecordBase<NoonReportRecord> | null): Promise<void> {
    return this.runExclusive(async () => {
      // Photos first: a stored report must never declare a photo that nothing will upload.
      await this.addPhotos(record.photoIds, record.id, record.vesselId);
      const fields = this.createItemFields(record.id, record.vesselId);
      await this.addRecord({...fields, kind: 'noonReport', base, earlierRecords: [], record});
      // The report is stored by now. A photo that stays queued costs only its upload.
      await this.removePhotos(record.id, record.photoIds).catch(() => {});
    });
  }

  /** `base` is null for a new voyage. */
  saveVoyage(record: VoyageRecord, base: RecordBase<VoyageRecord> | null): Promise<void> {
    return this.runExclusive(() => {
      const fields = this.createItemFields(record.id, record.vesselId);
      return this.addRecord({...fields, kind: 'voyage', base, earlierRecords: [], record});
    });
  }

  /** Queues the vessel's photo, and drops an unsent photo that it replaces. */
  saveVesselPhoto(vesselId: string, photoId: string | null): Promise<void> {
    const photoIds = photoId ? [photoId] : [];
    return this.runExclusive(async () => {
      await this.addPhotos(photoIds, vesselId, vesselId);
      await this.removePhotos(vesselId, photoIds);
    });
  }

  /** Removes an item unsent, with the photos that only its unsent values declare. */
  discardItem(id: string): Promise<void> {
    return this.runExclusive(async () => {
      const item = this.findItem(id);
      if (item) {
        await this.removeItem(item);
        const sentPhotoIds = item.kind === 'noonReport' ? item.base?.record.photoIds : [];
        await this.removePhotos(id, sentPhotoIds ?? []);
      }
    });
  }

  retryItem(id: string): Promise<void> {
    return this.updateItem(id, item => ({...item, failure: null}));
  }

  /** Replaces the item with the result of `update`, or removes it for null. */
  updateItem(id: string, update: (item: QueueItem) => QueueItem | null): Promise<void> {
    return this.runExclusive(async () => {
      const item = this.findItem(id);
      if (item) {
        const updatedItem = update(item);
        await (updatedItem ? this.writeItem(updatedItem) : this.removeItem(item));
      }
    });
  }

  private findItem(id: string): QueueItem | undefined {
    return this.items.find(item => item.id === id);
  }

  private createItemFields(id: string, vesselId: string): ItemFields {
    return {id, vesselId, sequence: (this.items.at(-1)?.sequence ?? 0) + 1, failure: null};
  }

  private addRecord(edit: RecordItem): Promise<void> {
    const item = this.findItem(edit.id);
    return this.writeItem(item && item.kind !== 'photo' ? applyEdit(item, edit) : edit);
  }

  private async addPhotos(photoIds: string[], ownerId: string, vesselId: string): Promise<void> {
    for (const id of photoIds) {
      if (!this.findItem(id) && (await this.device.photos.findPhotoUri(id))) {
        await this.writeItem({...this.createItemFields(id, vesselId), kind: 'photo', ownerId});
      }
    }
  }

  private async removePhotos(ownerId: string, retainedPhotoIds: string[]): Promise<void> {
    for (const item of this.items) {
      if (
        item.kind === 'photo' &&
        item.ownerId === ownerId &&
        !retainedPhotoIds.includes(item.id)
      ) {
        await this.removeItem(item);
      }
    }
  }

  private async writeItem(item: QueueItem): Promise<void> {
    const json = serializeVersioned(FORMAT_VERSION, item);
    await this.device.storage.setItem(this.keyPrefix + item.id, json);
    this.items = [...this.items.filter(({id}) => id !== item.id), item].sort(
      (left, right) => left.sequence - right.sequence,
    );
  }

  private async removeItem(item: QueueItem): Promise<void> {
    await this.device.storage.removeItem(this.keyPrefix + item.id);
    this.items = this.items.filter(({id}) => id !== item.id);
    if (item.kind === 'photo') {
      await this.device.photos.deletePhoto(item.id);
    }
  }

  /** Runs operations one at a time, so that a user's edit and a response cannot overwrite each other. */
  private runExclusive(operation: () => Promise<void>): Promise<void> {
    if (this.isClosed) {
      return Promise.reject(new Error(`queue ${this.keyPrefix} is closed`));
    }
    const result = this.lastOperation.then(() => {
      const previousItems = this.items;
      // An operation of several writes can change the items and still reject.
      return operation().finally(() => {
        if (this.items !== previousItems) {
          this.listeners.forEach(listener => listener());
        }
      });
    });
    this.lastOperation = result.catch(() => {});
    return result;
  }
}
