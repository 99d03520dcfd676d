// The ids of a list's rows, which any phone that brings in the same list arrives at.

import { asksPrivacy } from '../../../functions/domain/entry';
import { likenessOf, paperNumberOf } from '../../lists/repeats';
import { idFrom } from '../../utils/idFrom';
import { selectDraft } from '../book/selectors';

const ROW_DETAILS = ['contributorPhone', 'from', 'givenTo', 'givenOn', 'reference'];

/**
 * An id opens the Verify page, so a private row's must not be found by guessing its amount. It also
 * follows from the list's exact text down to that row, or for a mended row from all of it.
 */
function secretsOf(list) {
  const secrets = new Map();
  let text = '';
  for (const row of list) {
    text += row.text;
    if (!row.gift || !asksPrivacy(row.gift)) continue;
    text = idFrom(text);
    secrets.set(row.gift, text);
  }
  return (gift) => secrets.get(gift) ?? text;
}

/**
 * Gives each row an id that follows from what it and its list's first row say. So a list that two
 * phones bring in counts once, even if one has more lines at the end, and like rows of different
 * lists count each. If an id is taken the next is used, since the user has said that this row is
 * another gift.
 * @param {State} state
 * @param {string} eventId
 * @param {'entries' | 'pledges'} part
 * @param {ListGift[]} rows
 * @param {Row[]} list as it was read, before the user's choices
 * @returns {(ListGift & { id: string })[]}
 */
export function withIds(state, eventId, part, rows, list) {
  const { get } = selectDraft(state, eventId);
  const opening = likenessOf(list.find(({ gift }) => gift)?.gift ?? rows[0]);
  const secrets = secretsOf(list);
  const tries = new Map();
  return rows.map((row) => {
    const says = [
      part,
      eventId,
      // A phone's own file names each gift by its number, whatever else the file holds.
      !row.provisionalNo && (asksPrivacy(row) ? secrets(row) : opening),
      likenessOf(row),
      ROW_DETAILS.map((field) => row[field]),
      paperNumberOf(row),
    ].join();
    let id;
    do {
      tries.set(says, (tries.get(says) ?? 0) + 1);
      id = idFrom(says, tries.get(says));
    } while (get(part, id));
    return { ...row, id };
  });
}
