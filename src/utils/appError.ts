import type { ErrorCode } from '../i18n/resources';

/** Interpolated into the user's text for the code. */
export type ErrorValues = Record<string, string | number>;

/** An expected failure. The developer reads `message`; the user reads the text for `code`. */
export class AppError extends Error {
  readonly code: ErrorCode;
  readonly values: ErrorValues;

  constructor(code: ErrorCode, message: string, values: ErrorValues = {}) {
    super(message);
    this.name = 'AppError';
    this.code = code;
    this.values = values;
  }
}

/** Returns an AppError unchanged, and wraps any other value with `fallbackCode`. */
export function toAppError(
  error: unknown,
  fallbackCode: ErrorCode = 'unexpected',
): AppError {
  if (error instanceof AppError) {
    return error;
  }
  return new AppError(
    fallbackCode,
    error instanceof Error ? error.message : String(error),
  );
}
