// The app's wording. Its sentences are in locales/, but for those that the server also says.

import { createInstance } from 'i18next';
import { codeErrorText, meansNoCode } from '../../functions/domain/codeErrors';
import en from './locales/en.json';

const i18n = createInstance();

i18n.init({
  lng: 'en',
  resources: { en: { translation: en } },
  initAsync: false,
  // React draws text as text, so nothing needs escaping.
  interpolation: { escapeValue: false },
});

// Most wording takes no values, and looking it up is a noticeable part of drawing a screen.
const fixed = {};

/**
 * @param {string | string[]} key of a list, the first that has wording is used
 * @param {object} [params]
 * @returns {string}
 */
export const t = (key, params) => (params ? i18n.t(key, params) : (fixed[key] ??= i18n.t(key)));

/**
 * The sentence for a Refusal. Any other error gets a general one, never its own message.
 * @param {{ code?: string, params?: object }} error @returns {string}
 */
export function errorText(error) {
  if (meansNoCode(error)) return t('welcome.orPassword', { cause: codeErrorText(error) });
  return codeErrorText(error) ?? t([`errors.${error.code}`, 'errors.unexpected'], error.params);
}
