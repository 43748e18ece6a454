// Hermes has no Intl.PluralRules, which i18next requires.
import 'intl-pluralrules';

import { createInstance, type i18n } from 'i18next';

import { en } from './en/messages';
import { ko } from './ko/messages';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

/** Returns an instance in Korean if `deviceLocale` is Korean, and in English otherwise. */
export function createI18n(deviceLocale: string): i18n {
  const instance = createInstance();
  instance.init({
    lng: /^ko([-_]|$)/.test(deviceLocale) ? 'ko' : 'en',
    resources: { en: { translation: en }, ko: { translation: ko } },
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  return instance;
}
