import type {ReportFormValues} from './reportFormValues';
import type {NoonReportRecord} from '../../../../core/noonReport/noonReportSchemas';
import type {KeyValueStorage} from '../../../device/DeviceServices';
import {parseVersioned, serializeVersioned} from '../../../device/storageEntries';
import type {RecordBase} from '../../../sync/queueItems';
import type {RootStackParams} from '../../../utils/routes';

const FORMAT_VERSION = 1;

export interface ReportDraft {
  savedAt: string;
  values: ReportFormValues;
  /** For an edit: the report as it was when typing began, so that a later change is not overwritten. */
  base: RecordBase<NoonReportRecord> | null;
}

/** A user has one draft for each vessel's next report, each edited report and each missing report. */
export function getDraftKey(userId: string, params: RootStackParams['NoonReportForm']): string {
  return `draft/${userId}/${params.vesselId}/${params.reportId ?? params.reportTime ?? 'new'}`;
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
