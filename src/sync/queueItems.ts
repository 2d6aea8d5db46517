import type {NoonReportRecord} from '../../core/noonReport/noonReportSchemas';
import type {VoyageRecord} from '../../core/voyage/voyageSchemas';
import type {ApiError} from '../api/generated';

/** The version that the server gives a new record. */
export const INITIAL_VERSION = 1;

export interface ItemFields {
  /** The id of the report, voyage or photo. The phone makes it, so that a resend is recognized. */
  id: string;
  vesselId: string;
  /** Ascends in the order in which items were first saved. */
  sequence: number;
  /** The server's refusal. A failed item is not sent again until the user edits or retries it. */
  failure: ApiError | null;
}

/** The record as the server had it when the user's edits began. */
export interface RecordBase<Record> {
  version: number;
  record: Record;
}

interface RecordFields<Record> extends ItemFields {
  /** Null until the server has confirmed that it has the record. */
  base: RecordBase<Record> | null;
  /**
   * Unconfirmed earlier saves, oldest first. The first may have reached the server with its response
   * lost, so each is sent unchanged until confirmed, and the next follows as a PATCH.
   */
  earlierRecords: Record[];
  /** The user's latest save. */
  record: Record;
}

export interface ReportItem extends RecordFields<NoonReportRecord> {
  kind: 'noonReport';
}

export interface VoyageItem extends RecordFields<VoyageRecord> {
  kind: 'voyage';
}

export interface PhotoItem extends ItemFields {
  kind: 'photo';
  /** The report or vessel that declares the photo. */
  ownerId: string;
}

export type RecordItem = ReportItem | VoyageItem;
export type QueueItem = RecordItem | PhotoItem;
