import {createInstance} from 'i18next';
import en from './en';
import es from './es';

const RESOURCES = {en: {translation: en}, es: {translation: es}};

export function resolveLanguage(language) {
  return language in RESOURCES ? language : 'en';
}

export function createTranslator(language) {
  const i18n = createInstance();
  i18n.init({
    resources: RESOURCES,
    lng: resolveLanguage(language),
    fallbackLng: 'en',
    initAsync: false,
    // React Native renders text, never markup.
    interpolation: {escapeValue: false},
  });
  return i18n;
}
