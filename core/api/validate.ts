import type { z } from 'zod';
import { Refusal, type FieldProblems, type ProblemKey } from './refusal';

const MOST_PROBLEMS = 50;

function problemOf(issue: z.core.$ZodIssue): FieldProblems[string] {
  if (issue.input === undefined || issue.input === null || issue.input === '') {
    return { key: 'required' };
  }
  switch (issue.code) {
    case 'custom':
      return { key: (issue.params?.problem as ProblemKey | undefined) ?? 'bad_value' };
    case 'too_small': {
      const keys = { string: 'too_short', array: 'too_few' } as Record<string, ProblemKey>;
      return { key: keys[issue.origin] ?? 'too_low', facts: { limit: Number(issue.minimum) } };
    }
    case 'too_big': {
      const keys = { string: 'too_long', array: 'too_many' } as Record<string, ProblemKey>;
      return { key: keys[issue.origin] ?? 'too_high', facts: { limit: Number(issue.maximum) } };
    }
    case 'invalid_format':
      return { key: issue.format === 'date' ? 'bad_date' : 'bad_value' };
    case 'invalid_type':
      return { key: issue.expected === 'int' ? 'whole_number' : 'bad_value' };
    default:
      return { key: 'bad_value' };
  }
}

/** The value as its schema reads it, or a refusal that names each field that is wrong. */
export function validate<Schema extends z.ZodType>(
  schema: Schema,
  value: unknown,
): z.output<Schema> {
  const result = schema.safeParse(value, { reportInput: true });
  if (result.success) return result.data;
  const fields: FieldProblems = {};
  for (const issue of result.error.issues.slice(0, MOST_PROBLEMS)) {
    fields[issue.path.join('.') || 'body'] ??= problemOf(issue);
  }
  throw new Refusal('invalid', {}, fields);
}
