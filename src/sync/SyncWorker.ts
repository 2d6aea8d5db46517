import {RetryingTask} from './RetryingTask';
import type {QueueItem} from './queueItems';
import {type SendContext, sendItem, type SendOutcome} from './sendItem';
import {selectNextBatch} from './sendOrder';

export interface SyncWorkerContext extends SendContext {
  onSendingChange: (itemIds: string[]) => void;
  /** Called when the server has answered for one or more records and no further record follows. */
  onRecordsSettled: () => void;
}

/**
 * Sends the queue's items, and backs off while the server is unreachable. Records and photos are
 * separate tasks, so that a new report never waits for an upload that is already in flight.
 */
export class SyncWorker {
  private readonly recordTask = new RetryingTask(() => this.sendRecords());
  private readonly photoTask = new RetryingTask(() => this.sendPhotos());
  private readonly sendingItemIds = new Set<string>();
  private photoRun: Promise<void> = Promise.resolve();
  private isStopped = false;

  constructor(private readonly context: SyncWorkerContext) {}

  /** Sends at once. Resolves when nothing more can be sent for now. */
  async flushQueue(): Promise<void> {
    await this.recordTask.requestRun();
    await this.photoRun;
  }

  /** No item is sent after this call. */
  stopSending(): void {
    this.isStopped = true;
    this.recordTask.stopRetrying();
    this.photoTask.stopRetrying();
  }

  /** Returns false when it stopped at a record that has to be tried again later. */
  private async sendRecords(): Promise<boolean> {
    const outcomes = await this.sendBatches(item => item.kind !== 'photo');
    if (outcomes.includes('answered')) {
      this.context.onRecordsSettled();
    }
    if (outcomes.includes('deferred')) {
      return false;
    }
    this.photoRun = this.photoTask.requestRun();
    return true;
  }

  /** Returns false when it stopped at a photo that has to be tried again later. */
  private async sendPhotos(): Promise<boolean> {
    const outcomes = await this.sendBatches(item => item.kind === 'photo');
    return !outcomes.includes('deferred');
  }

  /** Sends batches until one is deferred, or the next has no item that satisfies `isIncluded`. */
  private async sendBatches(isIncluded: (item: QueueItem) => boolean): Promise<SendOutcome[]> {
    const outcomes: SendOutcome[] = [];
    while (!this.isStopped && !outcomes.includes('deferred')) {
      const batch = selectNextBatch(this.context.queue.items).filter(isIncluded);
      if (batch.length === 0) {
        break;
      }
      outcomes.push(...(await Promise.all(batch.map(item => this.sendTrackedItem(item)))));
    }
    return outcomes;
  }

  private async sendTrackedItem(item: QueueItem): Promise<SendOutcome> {
    this.sendingItemIds.add(item.id);
    this.context.onSendingChange([...this.sendingItemIds]);
    const outcome = await sendItem(item, this.context);
    this.sendingItemIds.delete(item.id);
    this.context.onSendingChange([...this.sendingItemIds]);
    return outcome;
  }
}
