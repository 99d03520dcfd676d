// The usual inputs of actions, for tests to vary.

import { randomUUID } from 'node:crypto';
import { giftValues } from '../../dev/backend/world';
import { handsOf } from '../../functions/domain/accounts/parties';

const date = '2027-01-07';

export { BANK } from '../support/books';
export const EXPENSE = { what: 'Chairs', amountPesewas: 100, date, paid: 'none' };

const partyOf = (end) => (end.uid ? handsOf(end.uid) : end);

/** Each end is a party, or a person for their hands. */
export const move = (id, from, to, amountPesewas = 100) => ({
  id,
  from: partyOf(from),
  to: partyOf(to),
  amountPesewas,
  date,
});

export const pledge = (values) => ({
  id: randomUUID(),
  contributorName: 'Wofa Atta',
  amountPesewas: 20000,
  ...values,
});

/** The rows of a list that a person brings in. */
export const listed = (person, gifts) =>
  gifts.map((gift) => ({ ...giftValues(person, gift), id: randomUUID() }));
