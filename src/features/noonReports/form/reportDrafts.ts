import type {ReportFormValues} from './reportFormValues';
import type {NoonReportRecord} from '../../../../core/noonReport/noonReportSchemas';
import type {EnumerableStorage, KeyValueStorage} from '../../../device/DeviceServices';
import {parseVersioned, readEntries, serializeVersioned} from '../../../device/storageEntries';
import type {RecordBase} from '../../../sync/queueItems';
import type {RootStackParams} from '../../../utils/routes';

const FORMAT_VERSION = 1;
const NEXT_REPORT_NAME = 'new';

export interface ReportDraft {
  savedAt: string;
  values: ReportFormValues;
  /** For an edit: the report as it was when typing began, so that a later change is not overwritten. */
  base: RecordBase<NoonReportRecord> | null;
}

function getKeyPrefix(userId: string, vesselId: string): string {
  return `draft/${userId}/${vesselId}/`;
}

/** A user has one draft for each vessel's next report, each edited report and each missing report. */
export function getDraftKey(userId: string, params: RootStackParams['NoonReportForm']): string {
  return (
    getKeyPrefix(userId, params.vesselId) +
    (params.reportId ?? params.reportTime ?? NEXT_REPORT_NAME)
  );
}

/** Returns the form parameters of the vessel's earliest draft that is not an edit. */
export async function findNewReportDraft(
  storage: EnumerableStorage,
  userId: string,
  vesselId: string,
): Promise<RootStackParams['NoonReportForm'] | null> {
  const entries = await readEntries(storage, getKeyPrefix(userId, vesselId));
  const [name] = [...entries]
    .filter(([, json]) => parseVersioned<ReportDraft>(FORMAT_VERSION, json)?.base === null)
    .map(([entryName]) => entryName)
    .sort();
  return name ? {vesselId, reportTime: name === NEXT_REPORT_NAME ? undefined : name} : null;
}

export async function readDraft(
  storage: KeyValueStorage,
  key: string,
): Promise<ReportDraft | null> {
  return parseVersioned(FORMAT_VERSION, await storage.getItem(key));
}

export function writeDraft(
  storage: KeyValueStorage,
  key: string,
  draft: ReportDraft,
): Promise<void> {
  return storage.setItem(key, serializeVersioned(FORMAT_VERSION, draft));
}
