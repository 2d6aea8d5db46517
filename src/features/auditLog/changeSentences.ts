import type {FieldFormat} from './fieldFormats';
import type {AuditChange} from '../../api/generated';

/** "Distance changed from 288 nm to 290 nm." */
export function describeUpdate({oldValue, newValue}: AuditChange, format: FieldFormat): string {
  const {label, formatValue, formatExactValue = formatValue} = format;
  if (oldValue === null || newValue === null) {
    const text = formatValue(oldValue ?? newValue ?? '');
    return oldValue === null ? `${label} set to ${text}.` : `${label} removed (was ${text}).`;
  }
  const isRoundedAway = formatValue(oldValue) === formatValue(newValue);
  const [oldText, newText] = [oldValue, newValue].map(
    isRoundedAway ? formatExactValue : formatValue,
  );
  return `${label} changed from ${oldText} to ${newText}.`;
}

/** "Distance: 288 nm", for a field of a record that was created or deleted. */
export function describeValue({oldValue, newValue}: AuditChange, format: FieldFormat): string {
  return `${format.label}: ${format.formatValue(newValue ?? oldValue ?? '')}`;
}
