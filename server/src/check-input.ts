import type { z } from 'zod';

export interface Fault {
  /** The top-level field, or undefined when the value as a whole is wrong. */
  field: string | undefined;
  /** A sentence that starts with the path to what is wrong. */
  message: string;
}

const FORMATS: Record<string, string> = {
  date: 'a real calendar date, as YYYY-MM-DD',
  time: 'a time of day, as HH:mm',
  uuid: 'a UUID',
  url: 'an http or https URL',
};
const TYPES: Record<string, string> = {
  object: 'a JSON object',
  record: 'a JSON object',
  array: 'a list',
  int: 'a whole number',
};
const UNITS: Record<string, string> = { string: ' characters', array: ' items' };

/** Zod's issues as the rest of a sentence. A schema's own message is kept. */
function predicateOf(issue: z.core.$ZodRawIssue): string {
  if (issue.input === undefined) return 'is required';
  switch (issue.code) {
    case 'invalid_type':
      return `must be ${TYPES[issue.expected] ?? `a ${issue.expected}`}`;
    case 'invalid_value':
      return `must be one of: ${issue.values.map(String).join(', ')}`;
    case 'invalid_format':
      return `must be ${FORMATS[issue.format] ?? issue.format}`;
    case 'too_small':
      return issue.origin === 'string' ? 'is empty' : `must be at least ${issue.minimum}`;
    case 'too_big':
      return `must be at most ${issue.maximum}${UNITS[issue.origin] ?? ''}`;
    case 'unrecognized_keys':
      return `has an unknown field: ${JSON.stringify(issue.keys[0])}`;
    default:
      return 'is not valid';
  }
}

/** Parses `input`, or words its first fault for a person. `whole` is what to call the input itself. */
export function check<T>(schema: z.ZodType<T>, input: unknown, whole: string): { value: T } | { fault: Fault } {
  const result = schema.safeParse(input, { error: predicateOf });
  if (result.success) return { value: result.data };
  const { path, message } = result.error.issues[0]!;
  return { fault: { field: path[0]?.toString(), message: `${path.join('.') || whole} ${message}.` } };
}
