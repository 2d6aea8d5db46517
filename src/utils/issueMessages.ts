import type {z} from 'zod';

import {formatNumber} from './numberFormat';
import {parseNumberText} from './numberParsing';
import {getIssueCode, MIN_YEAR, type RuleCode} from '../../core/common/fieldSchemas';

const REQUIRED_MESSAGE = 'Required';
const FALLBACK_MESSAGE = 'Check this value';

const RULE_MESSAGES: Record<string, string> = {
  arrival_before_departure: 'The arrival must be after the departure',
  arrival_port_required: 'Name the arrival port to close the voyage',
  before_departure: 'The report time must be after the voyage’s departure',
  boundaries_not_ascending: 'Must be higher than the boundary before it',
  duplicate_entry: 'There is already an entry with this value',
  invalid_character: 'Contains a character that cannot be stored. Retype the text',
  invalid_check_digit: 'Invalid check digit. Compare the number with the ship’s certificate',
  invalid_imo_length: 'An IMO number has 7 digits',
  mixed_capacity_basis: 'All rows of a ship type must use the same basis',
  time_in_future: 'The time is more than 1 hour in the future. Times are in UTC',
  time_too_early: `The time must be in ${MIN_YEAR} or later`,
  unknown_fuel_type: 'This fuel has no emission factor',
  wrong_password: 'That is not your current password',
} satisfies Record<RuleCode | 'wrong_password', string>;

/** Returns the user's words for a rule code from `core/` or from the server's `fieldErrors`. */
export function describeRuleCode(code: string): string {
  return RULE_MESSAGES[code] ?? FALLBACK_MESSAGE;
}

/** `text` is a number field's text that did not parse with the phone's decimal separator. */
function describeNumberText(text: string): string {
  return parseNumberText(text).status === 'valid'
    ? `${text.trim()} is ambiguous. Type thousands without a separator`
    : 'Enter a number';
}

function formatLimit(limit: number | bigint): string {
  return limit < 10_000 ? String(limit) : formatNumber(Number(limit));
}

/** `issue` must come from a parse with `reportInput: true`. */
export function describeIssue(issue: z.core.$ZodIssue): string {
  if (issue.input === null || issue.input === '') {
    return REQUIRED_MESSAGE;
  }
  switch (issue.code) {
    case 'invalid_type':
      if (typeof issue.input === 'string') {
        return describeNumberText(issue.input);
      }
      return issue.expected === 'int' ? 'Enter a whole number' : FALLBACK_MESSAGE;
    case 'too_small':
      if (issue.origin === 'array') {
        return 'Choose at least one';
      }
      return issue.origin === 'string'
        ? `Use at least ${issue.minimum} characters`
        : `Must be ${formatLimit(issue.minimum)} or more`;
    case 'too_big':
      if (issue.origin === 'array') {
        return `Choose at most ${issue.maximum}`;
      }
      return issue.origin === 'string'
        ? `Use at most ${formatLimit(issue.maximum)} characters`
        : `Must be ${formatLimit(issue.maximum)} or less`;
    default:
      return describeRuleCode(getIssueCode(issue));
  }
}
