import { createInstance, type i18n } from 'i18next';
import { ENGLISH_RESOURCES } from './resources';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof ENGLISH_RESOURCES;
  }
}

export function createI18n(): i18n {
  const instance = createInstance({
    lng: 'en',
    defaultNS: 'common',
    resources: { en: ENGLISH_RESOURCES },
    initAsync: false,
    // Text is rendered by <Text>, never as HTML.
    interpolation: { escapeValue: false },
  });
  void instance.init();
  return instance;
}
