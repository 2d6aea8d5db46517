import {type SendContext, sendItem} from './sendItem';
import {selectNextBatch} from './sendOrder';

const INITIAL_BACKOFF_MS = 2_000;
/** Low enough to notice within 30 s that a link is back when the phone's network never changed. */
const MAX_BACKOFF_MS = 20_000;

export interface SyncWorkerContext extends SendContext {
  onSendingChange: (itemIds: string[]) => void;
  /** Called when the server has answered for one or more records and no further record follows. */
  onRecordsSettled: () => void;
}

/** Sends the queue's items whenever there are any, and backs off while the server is unreachable. */
export class SyncWorker {
  private activeRun: Promise<void> | null = null;
  private isRunRequested = false;
  private isStopped = false;
  private backoffMs = INITIAL_BACKOFF_MS;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly context: SyncWorkerContext) {}

  /** Sends at once. Resolves when nothing more can be sent for now. */
  flushQueue(): Promise<void> {
    this.isRunRequested = true;
    this.activeRun ??= this.runWhileRequested();
    return this.activeRun;
  }

  /** No request starts after this call. */
  stopSending(): void {
    this.isStopped = true;
    clearTimeout(this.retryTimer);
  }

  private async runWhileRequested(): Promise<void> {
    clearTimeout(this.retryTimer);
    let isDrained = true;
    while (this.isRunRequested) {
      this.isRunRequested = false;
      isDrained = await this.sendReadyItems();
    }
    this.activeRun = null;
    if (isDrained) {
      this.backoffMs = INITIAL_BACKOFF_MS;
    } else if (!this.isStopped) {
      this.retryTimer = setTimeout(() => this.flushQueue(), this.backoffMs);
      this.backoffMs = Math.min(this.backoffMs * 2, MAX_BACKOFF_MS);
    }
  }

  /** Returns false when it stopped at an item that has to be tried again later. */
  private async sendReadyItems(): Promise<boolean> {
    const {queue, onSendingChange, onRecordsSettled} = this.context;
    let batch = selectNextBatch(queue.items);
    let isDeferred = false;
    let hasAnsweredRecords = false;

    while (batch.length > 0 && !isDeferred && !this.isStopped) {
      onSendingChange(batch.map(item => item.id));
      const outcomes = await Promise.all(batch.map(item => sendItem(item, this.context)));
      isDeferred = outcomes.includes('deferred');
      hasAnsweredRecords ||= batch[0]?.kind !== 'photo' && outcomes.includes('answered');
      batch = selectNextBatch(queue.items);
      if (hasAnsweredRecords && (isDeferred || batch.every(item => item.kind === 'photo'))) {
        hasAnsweredRecords = false;
        onRecordsSettled();
      }
    }
    onSendingChange([]);
    return !isDeferred;
  }
}
