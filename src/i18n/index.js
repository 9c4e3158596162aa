import { I18n } from 'i18n-js';

import { getDeviceLocale } from './deviceLocale';
import { en } from './en';
import { es } from './es';

const i18n = new I18n({ en, es });

/** @returns {'en' | 'es'} */
export function getLanguage() {
  return getDeviceLocale().languageCode === 'es' ? 'es' : 'en';
}

export function translate(key, params) {
  return i18n.t(key, { ...params, locale: getLanguage() });
}
