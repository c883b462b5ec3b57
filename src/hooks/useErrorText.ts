import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { getErrorText } from '../i18n/getErrorText';
import type { StoredError } from '../types/storedError';

export function useErrorText(): (error: StoredError) => string {
  const { i18n } = useTranslation();
  return useCallback(error => getErrorText(i18n, error), [i18n]);
}
