// Lists of choices for chips.

import { t } from '../../i18n';

/** @typedef {{ value: *, label: string, icon?: MaybeText }} Option */

/**
 * Options whose labels are the wording under `group`.
 * @param {string} group
 * @param {string[]} values
 * @returns {Option[]}
 */
export const worded = (group, values) =>
  values.map((value) => ({ value, label: t(`${group}.${value}`) }));

/**
 * @param {Object<string, string>} names each value's label
 * @returns {Option[]}
 */
export const named = (names) => Object.entries(names).map(([value, label]) => ({ value, label }));

/**
 * @param {string[]} names each is both value and label
 * @returns {Option[]}
 */
export const plain = (names) => names.map((name) => ({ value: name, label: name }));

/**
 * @param {{ id: string, name: string }[]} members or events
 * @returns {Option[]}
 */
export const people = (members) => members.map(({ id, name }) => ({ value: id, label: name }));
