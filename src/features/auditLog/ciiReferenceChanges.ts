import {describeUpdate, describeValue} from './changeSentences';
import {defineChoice, defineQuantity, type FieldFormat, findLabel} from './fieldFormats';
import {groupBy} from '../../../core/common/collections';
import type {AuditChange} from '../../api/generated';
import {SHIP_TYPE_LABELS} from '../../utils/labels';
import {formatExactNumber} from '../resultTexts/exactNumber';

/** `<shipType>.<minCapacity>.<field>`, where `minCapacity` can have decimals. */
const FIELD_PATTERN = /^(\w+)\.([\d.]+)\.([a-z].*)$/;
const REDUCTION_PREFIX = 'reductionPercent.';
const MAX_NAMED_ROW_COUNT = 3;

const ROW_FIELD_FORMATS: Partial<Record<string, FieldFormat>> = {
  capacityBasis: defineChoice('capacity basis', {dwt: 'deadweight', gt: 'gross tonnage'}),
  referenceCapacity: defineQuantity('fixed reference capacity'),
  coefficientA: defineQuantity('coefficient a'),
  exponentC: defineQuantity('exponent c'),
  d1: defineQuantity('A/B boundary', undefined, 2),
  d2: defineQuantity('B/C boundary', undefined, 2),
  d3: defineQuantity('C/D boundary', undefined, 2),
  d4: defineQuantity('D/E boundary', undefined, 2),
};

interface RowChange extends AuditChange {
  rowName: string;
  format: FieldFormat;
}

/** Returns no item for the table's `version`, which the entry's headline names. */
function parseRowChange(change: AuditChange): RowChange[] {
  const [, shipType = '', minCapacity, field = ''] = FIELD_PATTERN.exec(change.field) ?? [];
  const format = field.startsWith(REDUCTION_PREFIX)
    ? defineQuantity(`${field.slice(REDUCTION_PREFIX.length)} reduction factor`, '%')
    : ROW_FIELD_FORMATS[field];
  const sizeText = minCapacity === '0' ? '' : ` from ${formatExactNumber(Number(minCapacity))}`;
  const rowName = findLabel(SHIP_TYPE_LABELS, shipType) + sizeText;
  return format ? [{...change, field, rowName, format}] : [];
}

/** Every row has a `capacityBasis`, so it is null on one side only for an added or removed row. */
function isRowCreationOrRemoval({field, oldValue, newValue}: RowChange): boolean {
  return field === 'capacityBasis' && (oldValue === null || newValue === null);
}

/** Gives one sentence for each added or removed row, and one for a change that many rows share. */
export function describeCiiReferenceChanges(changes: readonly AuditChange[]): string[] {
  const rowChanges = changes.flatMap(parseRowChange);
  const wholeRowChanges = rowChanges.filter(isRowCreationOrRemoval);
  const wholeRowSentences = wholeRowChanges.map(({rowName, oldValue}) => {
    const values = rowChanges
      .filter(change => change.rowName === rowName && !change.field.startsWith(REDUCTION_PREFIX))
      .map(change => describeValue(change, change.format));
    return `${rowName}: row ${oldValue === null ? 'added' : 'removed'} (${values.join('; ')}).`;
  });

  const updates = rowChanges.filter(
    change => !wholeRowChanges.some(({rowName}) => rowName === change.rowName),
  );
  const updatesBySentence = groupBy(updates, change => describeUpdate(change, change.format));
  const updateSentences = [...updatesBySentence].flatMap(([sentence, group]) =>
    group.length > MAX_NAMED_ROW_COUNT
      ? `${group.length} rows: ${sentence}`
      : group.map(({rowName}) => `${rowName}: ${sentence}`),
  );
  return [...wholeRowSentences, ...updateSentences];
}
