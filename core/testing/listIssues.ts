import type {z} from 'zod';

import {getIssueCode} from '../common/fieldSchemas.ts';

/** Returns each validation issue of `value` as "path: code", or as "code" at the root. */
export function listIssues(schema: z.ZodType, value: unknown): string[] {
  const issues = schema.safeParse(value).error?.issues ?? [];
  return issues.map(issue =>
    issue.path.length > 0 ? `${issue.path.join('.')}: ${getIssueCode(issue)}` : getIssueCode(issue),
  );
}
