// The app's wording. Every sentence is in locales/.

import { createInstance } from 'i18next';
import en from './locales/en.json';

const i18n = createInstance();

i18n.init({
  lng: 'en',
  resources: { en: { translation: en } },
  initAsync: false,
  // React draws text as text, so nothing needs escaping.
  interpolation: { escapeValue: false },
});

export const t = (key, params) => i18n.t(key, params);

/** The sentence for a Refusal. Any other error gets a general one, never its own message. */
export const errorText = ({ code, params }) => t([`errors.${code}`, 'errors.unexpected'], params);
