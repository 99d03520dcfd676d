// Lists of choices for chips.

import { t } from '../../i18n';

/** Options whose labels are the wording under `group`. */
export const worded = (group, values) =>
  values.map((value) => ({ value, label: t(`${group}.${value}`) }));

/** Options from `{ value: label }`. */
export const named = (names) => Object.entries(names).map(([value, label]) => ({ value, label }));

export const plain = (names) => names.map((name) => ({ value: name, label: name }));

export const people = (members) => members.map(({ id, name }) => ({ value: id, label: name }));
