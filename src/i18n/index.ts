import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import { translation } from './en-GB';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof translation };
  }
}

i18next.use(initReactI18next).init({
  lng: 'en-GB',
  resources: { 'en-GB': { translation } },
  initAsync: false,
  // React Native renders strings as text, so HTML escaping would corrupt them.
  interpolation: { escapeValue: false },
});

/** For code outside components. Components call `useTranslation`. */
export const { t } = i18next;
