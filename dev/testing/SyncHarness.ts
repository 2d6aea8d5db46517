import {FakeDevice} from './FakeDevice';
import {FakeNetwork} from './FakeNetwork';
import type {TestFleet} from './TestFleet';
import type {NoonReportRecord} from '../../core/noonReport/noonReportSchemas';
import {ApiClient} from '../../src/api/ApiClient';
import type {Tokens} from '../../src/api/credentials';
import type {NoonReport, Voyage} from '../../src/api/generated';
import {SyncQueue} from '../../src/sync/SyncQueue';
import {SyncWorker} from '../../src/sync/SyncWorker';
import {
  type EditStart,
  type LocalReport,
  type LocalVoyage,
  mergeQueueItems,
  resolveEditBase,
  startEdit,
} from '../../src/sync/localRecords';

/** The officer's real queue, worker and API client, without the store and the screens. */
export class SyncHarness {
  readonly device = new FakeDevice();
  readonly network: FakeNetwork;
  readonly onSessionExpire = jest.fn();
  readonly onItemFailed = jest.fn();
  readonly onRecordsSettled = jest.fn();
  queue!: SyncQueue;
  worker!: SyncWorker;

  private readonly cachedRecords = new Map<string, NoonReport | Voyage>();
  private storedTokens: Tokens;

  constructor(private readonly fleet: TestFleet) {
    this.network = new FakeNetwork(fleet.api, this.device);
    this.storedTokens = fleet.createCredentials(fleet.officer);
    this.refreshCache();
    this.createProcess();
  }

  /** Kills the app and starts it again. Requests in flight can still reach the server. */
  async restartApp(): Promise<void> {
    this.worker.stopSending();
    this.queue.closeQueue();
    this.createProcess();
    await this.queue.loadItems();
  }

  refreshCache(): void {
    const {api, officer, vessel} = this.fleet;
    const {accessToken} = this.fleet.createCredentials(officer);
    for (const url of ['/voyages', '/noon-reports']) {
      const params = {vessel: vessel.id, limit: 500};
      const {data} = api.handleRequest({method: 'GET', url, params, accessToken});
      for (const record of (data as {items: (NoonReport | Voyage)[]}).items) {
        this.cachedRecords.set(record.id, record);
      }
    }
  }

  listLocalReports(): LocalReport[] {
    return mergeQueueItems(
      [...this.cachedRecords.values()].filter(record => 'reportTime' in record),
      this.queue.items.filter(item => item.kind === 'noonReport'),
    );
  }

  listLocalVoyages(): LocalVoyage[] {
    const items = this.queue.items.filter(item => item.kind === 'voyage');
    return mergeQueueItems(this.listCachedVoyages(), items);
  }

  openReportForm(id: string): EditStart<NoonReportRecord> {
    return startEdit<NoonReportRecord>(this.getLocalReport(id));
  }

  saveReportForm(
    {record, base}: EditStart<NoonReportRecord>,
    changes: Partial<NoonReportRecord> = {},
  ): Promise<void> {
    const {stored} = this.getLocalReport(record.id);
    return this.queue.saveReport({...record, ...changes}, resolveEditBase(base, stored));
  }

  editReport(id: string, changes: Partial<NoonReportRecord> = {}): Promise<void> {
    return this.saveReportForm(this.openReportForm(id), changes);
  }

  private getLocalReport(id: string): LocalReport {
    const report = this.listLocalReports().find(({record}) => record.id === id);
    if (!report) {
      throw new Error(`report ${id} is in neither the queue nor the cache`);
    }
    return report;
  }

  private listCachedVoyages(): Voyage[] {
    return [...this.cachedRecords.values()].filter(record => 'departureTime' in record);
  }

  private createProcess(): void {
    const queue = new SyncQueue(this.device, this.fleet.officer.userId);
    const isRunning = (): boolean => this.queue === queue;
    const client = new ApiClient(this.network.http, this.storedTokens, {
      onTokensChange: tokens => {
        if (isRunning()) {
          this.storedTokens = tokens;
        }
      },
      onSessionExpire: () => isRunning() && this.onSessionExpire(),
      onReachabilityChange: () => {},
    });
    this.queue = queue;
    this.worker = new SyncWorker({
      queue,
      client,
      photos: this.device.photos,
      listStoredVoyages: () => this.listCachedVoyages(),
      onRecordStored: async stored => {
        if (isRunning()) {
          this.cachedRecords.set(stored.id, stored);
        }
      },
      onItemFailed: this.onItemFailed,
      onRecordsSettled: this.onRecordsSettled,
      onSendingChange: () => {},
    });
  }
}
