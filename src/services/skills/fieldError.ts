import type { z } from 'zod';
import type { ErrorCode } from '../../i18n/resources';
import { MAX_PARAMETER_DEPTH } from '../../types/skill';
import { AppError, type ErrorValues } from '../../utils/appError';
import { truncateText } from '../../utils/text';

export type FieldPath = PropertyKey[];

const MAX_PATH_LENGTH = 120;
const MAX_LISTED_FIELDS = 4;

/** For example `tools[0].name`. */
export function formatFieldPath(path: FieldPath): string {
  const text = path
    .map(key => (typeof key === 'number' ? `[${key}]` : `.${String(key)}`))
    .join('');
  return truncateText(text.replace(/^\./, ''), MAX_PATH_LENGTH);
}

export function createFieldError(
  code: ErrorCode,
  path: FieldPath,
  values: ErrorValues = {},
): AppError {
  const field = formatFieldPath(path);
  return new AppError(
    code,
    `Invalid manifest: field=${field}, reason=${code}`,
    { field, ...values },
  );
}

function isMissingField(issue: z.core.$ZodIssue): boolean {
  return (
    issue.input === undefined ||
    issue.input === null ||
    (issue.code === 'too_small' && issue.origin !== 'number')
  );
}

function convertIssue(issue: z.core.$ZodIssue): AppError {
  switch (issue.code) {
    case 'invalid_type':
      return issue.expected === 'never'
        ? createFieldError('skillFieldTooDeep', issue.path, {
            limit: MAX_PARAMETER_DEPTH,
          })
        : createFieldError('skillFieldWrongType', issue.path, {
            expected: issue.expected === 'record' ? 'object' : issue.expected,
          });
    case 'invalid_value':
      return createFieldError('skillFieldUnknownValue', issue.path, {
        choices: issue.values.join(', '),
      });
    case 'too_big':
      return createFieldError('skillFieldTooLong', issue.path, {
        limit: Number(issue.maximum),
      });
    case 'invalid_format':
    case 'invalid_key':
      return createFieldError('skillFieldInvalidName', issue.path);
    default:
      return createFieldError('skillFieldInvalid', issue.path);
  }
}

/** Names the missing fields, or else the first invalid one. `error` must come from a parse with `reportInput`. */
export function convertZodError(error: z.ZodError): AppError {
  const missingFields = [
    ...new Set(
      error.issues
        .filter(isMissingField)
        .map(issue => formatFieldPath(issue.path)),
    ),
  ];
  const [firstIssue] = error.issues;
  if (firstIssue !== undefined && missingFields.length === 0) {
    return convertIssue(firstIssue);
  }
  const field = missingFields.slice(0, MAX_LISTED_FIELDS).join(', ');
  return new AppError(
    'skillFieldMissing',
    `Invalid manifest: missing field=${field}`,
    { field },
  );
}
