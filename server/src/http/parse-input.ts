import type { z } from 'zod';
import { ApiError } from './api-error.ts';
import type { FieldErrors } from './error.rules.ts';

const MAX_REPORTED_ISSUE_COUNT = 20;

function getFieldErrorCode(issue: z.core.$ZodIssue): FieldErrors[string] {
  if (issue.code === 'custom' && issue.params?.fieldErrorCode) return issue.params.fieldErrorCode;
  if (issue.input === undefined || issue.input === '') return 'required';
  return issue.code === 'too_small' || issue.code === 'too_big' ? issue.code : 'invalid';
}

/** Returns the parsed `input`, or throws 400 with the fields that `schema` refused. */
export function parseInput<Output>(schema: z.ZodType<Output>, input: unknown): Output {
  const result = schema.safeParse(input, { reportInput: true });
  if (result.success) return result.data;

  const fieldErrors: FieldErrors = {};
  const messages: string[] = [];
  for (const issue of result.error.issues.slice(0, MAX_REPORTED_ISSUE_COUNT)) {
    const field = issue.path.join('.') || 'body';
    fieldErrors[field] ??= getFieldErrorCode(issue);
    messages.push(`${field}: ${issue.message}`);
  }
  throw new ApiError('invalid_input', messages.join('; '), { fieldErrors });
}
