import {type FieldErrors, type FieldValues, type Resolver, set} from 'react-hook-form';
import type {z} from 'zod';

import {describeIssue} from './issueMessages';

/** Messages by field name. An undefined message is no error. */
export type FieldMessages = Record<string, string | undefined>;

interface ResolverOptions<Values, Output> {
  /** The schema from `core/` that the server also validates with. */
  schema: z.ZodType<Output>;
  /** Converts the form's values to the schema's input. By default they are passed unchanged. */
  buildInput?: (values: Values) => unknown;
  /** Maps the dotted path of a schema issue to a field name, where the two differ. */
  getFieldName?: (issuePath: string, values: Values) => string;
  /** Rules that need more than the input, such as other records. They take precedence. */
  validateContext?: (values: Values) => FieldMessages;
}

export function createFormResolver<Values extends FieldValues, Output>({
  schema,
  buildInput = values => values,
  getFieldName = issuePath => issuePath,
  validateContext = () => ({}),
}: ResolverOptions<Values, Output>): Resolver<Values, unknown, Output> {
  return values => {
    const result = schema.safeParse(buildInput(values), {reportInput: true});
    const messages = validateContext(values);
    for (const issue of result.error?.issues ?? []) {
      messages[getFieldName(issue.path.join('.'), values)] ??= describeIssue(issue);
    }

    const errors: FieldErrors<Values> = {};
    const failures = Object.entries(messages).filter(([, message]) => message !== undefined);
    for (const [fieldName, message] of failures) {
      set(errors, fieldName, {type: 'validation', message});
    }
    return result.success && failures.length === 0
      ? {values: result.data, errors: {}}
      : {values: {}, errors};
  };
}
