// What the contributions list can be filtered by, and what each choice is called.

import { KIND_NAMES, METHOD_NAMES, STATUS_NAMES } from '../../../functions/domain/entry';
import { membersOf } from '../../../functions/domain/event';
import { eachRecipient } from '../../../functions/domain/recipients';
import { formatDate } from '../../../functions/domain/time';
import { t } from '../../i18n';
import { named, people, plain } from '../forms/options';

/**
 * The options of each filter that is a choice, by its name.
 * @param {Event} event
 * @returns {Object<string, Option[]>}
 */
export const choicesFor = (event) => ({
  status: named(STATUS_NAMES),
  collector: people(membersOf(event)),
  method: named(METHOD_NAMES),
  kind: named(KIND_NAMES),
  givenTo: [
    ...plain(eachRecipient(event.recipientsEver)),
    { value: '', label: t('common.notStated') },
  ],
});

/**
 * `Method: Cash` or `First day: 7 Jan 2027`.
 * @param {Event} event
 * @param {keyof Filters} name
 * @param {string} value
 * @returns {string}
 */
export function describeFilter(event, name, value) {
  const options = choicesFor(event)[name];
  if (!options) return `${t(`filters.${name}`)}: ${formatDate(value)}`;
  const chosen = options.find((option) => option.value === value);
  return `${t(`fields.${name}`)}: ${chosen?.label ?? value}`;
}
