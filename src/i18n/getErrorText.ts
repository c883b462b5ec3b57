import type { i18n } from 'i18next';
import type { StoredError } from '../types/storedError';
import type { ErrorCode } from './resources';

/** The user's text for an AppError, or for the code and values that a record kept of one. */
export function getErrorText(translator: i18n, error: StoredError): string {
  return translator.t(error.code as ErrorCode, {
    ns: 'errors',
    replace: error.values,
    defaultValue: translator.t('errors:unexpected'),
  });
}
