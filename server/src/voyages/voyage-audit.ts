import type {VoyageRecord} from '../../../core/voyage/voyageSchemas.ts';
import {type AuditFields, prefixFields} from '../audit/audit-changes.ts';
import type {AuditEvent} from '../audit/audit-event.ts';
import type {RecordWrite} from '../common/record-write.ts';

export function flattenVoyage(voyage: VoyageRecord): AuditFields {
  return {
    ...prefixFields('departurePort', voyage.departurePort),
    departureTime: voyage.departureTime,
    ...prefixFields('arrivalPort', voyage.arrivalPort ?? {}),
    arrivalTime: voyage.arrivalTime,
    isArrivalPortOfCall: voyage.isArrivalPortOfCall,
    etsExemption: voyage.etsExemption,
  };
}

export function buildVoyageEvent(
  vessel: AuditEvent['vessel'],
  {record, before, after}: RecordWrite<VoyageRecord>,
): AuditEvent {
  const {departurePort, arrivalPort} = record;
  return {
    entity: 'voyage',
    entityId: record.id,
    vessel,
    subject: arrivalPort ? `${departurePort.name} → ${arrivalPort.name}` : departurePort.name,
    before: before && flattenVoyage(before),
    after: after && flattenVoyage(after),
  };
}
