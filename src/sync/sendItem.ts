import type {SyncQueue} from './SyncQueue';
import {applyConfirmation, applyRefusal, getRecordToSend} from './itemTransitions';
import type {PhotoItem, QueueItem, RecordItem} from './queueItems';
import {getChangedFields} from './recordChanges';
import {findVoyageForReport} from '../../core/voyage/voyageRules';
import type {ApiClient, ApiRequest} from '../api/ApiClient';
import type {Failure} from '../api/failure';
import type {ApiError, NoonReport, Voyage} from '../api/generated';
import type {PhotoService} from '../device/DeviceServices';

const COLLECTION_URLS = {noonReport: '/noon-reports', voyage: '/voyages'};
/** A 300 kB photo takes about 40 s at 64 kbit/s. */
const PHOTO_TIMEOUT_MS = 300_000;

export interface SendContext {
  queue: SyncQueue;
  client: Pick<ApiClient, 'sendRequest'>;
  photos: PhotoService;
  /** Returns the vessel's voyages that the server is known to have. */
  listStoredVoyages: (vesselId: string) => readonly Voyage[];
  /** Awaited before the item leaves the queue, so that the record is never absent from the phone. */
  onRecordStored: (stored: NoonReport | Voyage) => Promise<void>;
  onItemFailed: (failure: ApiError) => void;
}

/** `answered`: the server stored or refused the item. `deferred`: try again later. */
export type SendOutcome = 'answered' | 'deferred';

function isRefusal(failure: Failure | undefined): failure is ApiError {
  const statusCode = failure?.statusCode ?? 0;
  return statusCode >= 400 && statusCode < 500 && statusCode !== 401 && statusCode !== 429;
}

/** A report's voyage may have been moved or deleted since the report was saved. */
function refreshVoyageId(record: RecordItem['record'], context: SendContext): RecordItem['record'] {
  if (!('voyageId' in record)) {
    return record;
  }
  const voyage = findVoyageForReport(context.listStoredVoyages(record.vesselId), record.reportTime);
  return {...record, voyageId: voyage?.id ?? record.voyageId};
}

function buildRequest(item: RecordItem, context: SendContext): ApiRequest {
  const url = COLLECTION_URLS[item.kind];
  const record = refreshVoyageId(getRecordToSend(item), context);
  if (!item.base) {
    return {url, method: 'POST', body: record};
  }
  const changes = getChangedFields(item.base.record, record);
  // The server checks a new report time against the departure of the voyage sent with it.
  const voyageId = 'reportTime' in changes && 'voyageId' in record ? record.voyageId : undefined;
  const body = {...changes, voyageId, version: item.base.version};
  return {url: `${url}/${item.id}`, method: 'PATCH', body};
}

/** While a request is in flight, the user can edit its item, or discard it and save another edit. */
function isAwaitingAnswer(item: QueueItem, sentItem: QueueItem): item is RecordItem {
  return (
    item.kind !== 'photo' &&
    sentItem.kind !== 'photo' &&
    getRecordToSend(item) === getRecordToSend(sentItem)
  );
}

async function recordFailure(
  sentItem: QueueItem,
  failure: Failure | undefined,
  {queue, onItemFailed}: SendContext,
): Promise<SendOutcome> {
  if (!isRefusal(failure)) {
    return 'deferred';
  }
  await queue.updateItem(sentItem.id, item => {
    if (item.kind === 'photo') {
      return {...item, failure};
    }
    return isAwaitingAnswer(item, sentItem) ? applyRefusal(item, failure) : item;
  });
  if (queue.items.some(item => item.id === sentItem.id && item.failure)) {
    onItemFailed(failure);
  }
  return 'answered';
}

async function sendRecord(item: RecordItem, context: SendContext): Promise<SendOutcome> {
  const request = buildRequest(item, context);
  const {data, error} = await context.client.sendRequest<NoonReport | Voyage>(request);
  if (data?.id !== item.id) {
    return recordFailure(item, error, context);
  }
  await context.onRecordStored(data);
  await context.queue.updateItem(item.id, currentItem =>
    isAwaitingAnswer(currentItem, item) ? applyConfirmation(currentItem, data) : currentItem,
  );
  return 'answered';
}

async function sendPhoto(item: PhotoItem, context: SendContext): Promise<SendOutcome> {
  const {id} = item;
  if (!(await context.photos.findPhotoUri(id))) {
    const message = `photo ${id} has no file on the phone`;
    return recordFailure(item, {statusCode: 404, code: 'not_found', message}, context);
  }
  const body = new FormData();
  body.append('id', id);
  await context.photos.appendPhotoFile(body, 'file', id);
  const request = {url: '/media', method: 'POST', body, timeoutMs: PHOTO_TIMEOUT_MS};
  const {data, error} = await context.client.sendRequest<{id: string}>(request);
  if (data?.id !== id) {
    return recordFailure(item, error, context);
  }
  await context.queue.updateItem(id, () => null);
  return 'answered';
}

/** Sends one request for `item` and records its result in the queue. Never rejects. */
export async function sendItem(item: QueueItem, context: SendContext): Promise<SendOutcome> {
  try {
    return await (item.kind === 'photo' ? sendPhoto(item, context) : sendRecord(item, context));
  } catch {
    // The phone's storage failed. The item is unchanged, and sending it again is safe.
    return 'deferred';
  }
}
