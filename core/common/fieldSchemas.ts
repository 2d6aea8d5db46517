import {z} from 'zod';

import {roundToDecimals} from './numbers.ts';
import {calculateElapsedHours, getCurrentTime, getUtcYear} from './time.ts';

export const MIN_YEAR = 2000;
export const MAX_YEAR = 2100;
export const MAX_FUTURE_HOURS = 1;

/** Codes of the validation rules that zod has no code of its own for. */
export type RuleCode =
  | 'arrival_before_departure'
  | 'arrival_port_required'
  | 'before_departure'
  | 'boundaries_not_ascending'
  | 'duplicate_entry'
  | 'invalid_character'
  | 'invalid_check_digit'
  | 'invalid_imo_length'
  | 'mixed_capacity_basis'
  | 'time_in_future'
  | 'time_too_early'
  | 'unknown_fuel_type';

export interface RuleIssue {
  code: 'custom';
  path: (string | number)[];
  message: string;
  params: {code: RuleCode};
  [key: string]: unknown;
}

/** Builds the argument of zod's `addIssue` for a violated rule. */
export function createRuleIssue(
  code: RuleCode,
  message: string,
  path: RuleIssue['path'] = [],
): RuleIssue {
  return {code: 'custom', path, message, params: {code}};
}

/** Returns the rule code of a custom issue, and zod's own code otherwise. */
export function getIssueCode(issue: z.core.$ZodIssue): string {
  return issue.code === 'custom' ? String(issue.params?.code ?? issue.code) : issue.code;
}

// PostgreSQL cannot store NUL in text, or an unpaired surrogate in jsonb.
const UNSTORABLE_CHARACTER_PATTERN = /[\0\ud800-\udfff]/u;

export function rejectUnstorableText(text: string, context: z.RefinementCtx): void {
  if (UNSTORABLE_CHARACTER_PATTERN.test(text)) {
    context.addIssue(
      createRuleIssue('invalid_character', 'text must not contain NUL or an unpaired surrogate'),
    );
  }
}

export function createTextSchema(maxLength: number, minLength = 1): z.ZodString {
  return z.string().trim().min(minLength).max(maxLength).superRefine(rejectUnstorableText);
}

/** A quantity from `min` to `max`, rounded to the three decimals that are stored. */
export function createQuantitySchema(max: number, min = 0): z.ZodNumber {
  return z
    .number()
    .min(min)
    .max(max)
    .overwrite(value => roundToDecimals(value, 3));
}

/** Returns a refinement that rejects each array item whose key an earlier item has. */
export function rejectDuplicatesBy<Item>(
  getKey: (item: Item) => string,
): (items: Item[], context: z.RefinementCtx) => void {
  return (items, context) => {
    const keys = new Set<string>();
    items.forEach((item, index) => {
      const key = getKey(item);
      if (keys.has(key)) {
        context.addIssue(
          createRuleIssue('duplicate_entry', `item ${index} repeats an earlier item`, [index]),
        );
      }
      keys.add(key);
    });
  };
}

export const idSchema = z.uuid().toLowerCase();

export const yearSchema = z.int().min(MIN_YEAR).max(MAX_YEAR);

export const versionSchema = z.int32().min(1);

/** ISO 3166-1 alpha-2. */
export const countryCodeSchema = z
  .string()
  .trim()
  .toUpperCase()
  .regex(/^[A-Z]{2}$/);

/** A time that the server or a calculation produces. */
export const timeSchema = z.iso.datetime();

/** An ISO 8601 time with an offset and optional seconds, normalized to UTC. */
export const inputTimeSchema = z
  .string()
  .overwrite(time => time.replace(/T\d\d:\d\d(?=[Z+-])/, '$&:00'))
  .check(z.iso.datetime({offset: true, abort: true}))
  .overwrite(time => new Date(time).toISOString());

/** The time of an event that has happened. */
export const eventTimeSchema = inputTimeSchema.superRefine((time, context) => {
  if (getUtcYear(time) < MIN_YEAR) {
    context.addIssue(
      createRuleIssue('time_too_early', `time must be in ${MIN_YEAR} or later, received ${time}`),
    );
  }
  if (calculateElapsedHours(getCurrentTime(), time) > MAX_FUTURE_HOURS) {
    context.addIssue(
      createRuleIssue(
        'time_in_future',
        `time must be at most ${MAX_FUTURE_HOURS} h in the future, received ${time}`,
      ),
    );
  }
});
