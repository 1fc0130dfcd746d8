import { createInstance, type i18n } from 'i18next';

import * as english from './en';
import * as french from './fr';
import type { Translation } from './translation';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof english };
  }
}

export type Language = 'fr' | 'en';

const resources = {
  en: { translation: { ...english } },
  fr: { translation: { ...french } },
} satisfies Record<Language, { translation: Translation<typeof english> }>;

export function resolveLanguage(preference: Language | 'system', deviceLocale: string): Language {
  if (preference !== 'system') return preference;
  return /^fr\b/i.test(deviceLocale) ? 'fr' : 'en';
}

export function createI18n(language: Language): i18n {
  const instance = createInstance({
    resources,
    lng: language,
    fallbackLng: 'en',
    initAsync: false,
    // React Native renders text as text, so there is no markup to escape.
    interpolation: { escapeValue: false },
  });
  void instance.init();
  return instance;
}
