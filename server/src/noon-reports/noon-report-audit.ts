import type {NoonReportRecord} from '../../../core/noonReport/noonReportSchemas.ts';
import type {AuditFields} from '../audit/audit-changes.ts';
import type {AuditEvent} from '../audit/audit-event.ts';
import type {RecordWrite} from '../common/record-write.ts';

/** Independent of array order. Omits `voyageId`, which follows from `reportTime`. */
export function flattenReport(report: NoonReportRecord): AuditFields {
  const fields: AuditFields = {
    reportTime: report.reportTime,
    status: report.status,
    latitude: report.latitude,
    longitude: report.longitude,
    distanceNm: report.distanceNm,
    hoursSteamed: report.hoursSteamed,
    cargoTonnes: report.cargoTonnes,
    shorePowerKwh: report.shorePowerKwh,
    remarks: report.remarks,
    photoCount: report.photoIds.length,
    photoIds: report.photoIds.toSorted().join(', ') || null,
  };
  for (const {consumer, fuelType, tonnes} of report.fuelConsumptions) {
    fields[`fuelConsumptions.${consumer}.${fuelType}`] = tonnes;
  }
  for (const listName of ['remainingOnBoard', 'bunkerings'] as const) {
    for (const {fuelType, tonnes} of report[listName]) {
      fields[`${listName}.${fuelType}`] = tonnes;
    }
  }
  return fields;
}

export function buildReportEvent(
  vessel: AuditEvent['vessel'],
  {record, before, after}: RecordWrite<NoonReportRecord>,
): AuditEvent {
  return {
    entity: 'noon_report',
    entityId: record.id,
    vessel,
    subject: record.reportTime,
    before: before && flattenReport(before),
    after: after && flattenReport(after),
  };
}
