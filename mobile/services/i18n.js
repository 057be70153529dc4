import dayjs from 'dayjs';
import relativeTime from 'dayjs/plugin/relativeTime';
import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import en from '../locales/en.json';
import es from '../locales/es.json';
import { usePreferenceStore } from '../stores/preferenceStore.js';

import 'intl-pluralrules';
import 'dayjs/locale/es';

dayjs.extend(relativeTime);

export const i18n = createInstance();

i18n.use(initReactI18next).init({
  resources: { en: { translation: en }, es: { translation: es } },
  lng: 'en',
  fallbackLng: 'en',
  initAsync: false,
  // React Native renders strings as text, so HTML escaping would only corrupt names.
  interpolation: { escapeValue: false },
});

/** Writes a number with a true minus sign and the language's decimal separator. */
export function formatDecimal(number) {
  return String(number).replace('-', '−').replace('.', i18n.t('format.decimalSeparator'));
}

i18n.services.formatter.add('decimal', formatDecimal);

export function applyLanguagePreference() {
  const deviceLanguage = getLocales()[0].languageCode === 'es' ? 'es' : 'en';
  const language = usePreferenceStore.getState().language ?? deviceLanguage;
  dayjs.locale(language);
  i18n.changeLanguage(language);
}

export function setLanguage(language) {
  usePreferenceStore.setState({ language });
  applyLanguagePreference();
}
