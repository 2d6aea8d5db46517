const INITIAL_BACKOFF_MS = 2_000;
/** Low enough to notice within 30 s that a link is back when the phone's network never changed. */
export const MAX_BACKOFF_MS = 20_000;

/** Runs `attempt` one call at a time, and again with backoff for as long as it resolves to false. */
export class RetryingTask {
  private activeRun: Promise<void> | null = null;
  private isRunRequested = false;
  private isStopped = false;
  private backoffMs = INITIAL_BACKOFF_MS;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly attempt: () => Promise<boolean>) {}

  /** Starts an attempt now, or when the active one ends. Resolves when that attempt has ended. */
  requestRun(): Promise<void> {
    this.isRunRequested = true;
    this.activeRun ??= this.runWhileRequested();
    return this.activeRun;
  }

  stopRetrying(): void {
    this.isStopped = true;
    clearTimeout(this.retryTimer);
  }

  private async runWhileRequested(): Promise<void> {
    clearTimeout(this.retryTimer);
    let hasSucceeded = true;
    while (this.isRunRequested) {
      this.isRunRequested = false;
      hasSucceeded = await this.attempt();
    }
    this.activeRun = null;
    if (hasSucceeded) {
      this.backoffMs = INITIAL_BACKOFF_MS;
    } else if (!this.isStopped) {
      this.retryTimer = setTimeout(() => this.requestRun(), this.backoffMs);
      this.backoffMs = Math.min(this.backoffMs * 2, MAX_BACKOFF_MS);
    }
  }
}
