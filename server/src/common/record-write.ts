export interface RecordWrite<Entity> {
  /** The record's last state: `after`, or `before` for a delete. */
  record: Entity;
  before: Entity | null;
  after: Entity | null;
}

export function describeCreate<Entity>(record: Entity): RecordWrite<Entity> {
  return {record, before: null, after: record};
}

export function describeUpdate<Entity>(before: Entity, after: Entity): RecordWrite<Entity> {
  return {record: after, before, after};
}

export function describeDelete<Entity>(record: Entity): RecordWrite<Entity> {
  return {record, before: record, after: null};
}
