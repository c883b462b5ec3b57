import type { ErrorCode } from '../i18n/resources';
import type { StoredError } from '../types/storedError';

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

/** The part of an error that a record keeps: enough for the user's text, without the technical message. */
export function toStoredError({ code, values }: AppError): StoredError {
  return { code, values };
}
