// What to ask before a gift is saved.

import { isLargeForeign } from '../../../functions/domain/currencies';
import { twinOf } from '../../../functions/domain/effects/corrections';
import { looksLikeDuplicate } from '../../../functions/domain/entry';
import { LIMITS } from '../../../functions/domain/limits';
import { selectLatestGifts } from '../book/reckonings';
import { selectDraft } from '../book/selectors';
import { readClock } from '../phone/operations';

/**
 * @param {Gift & { id: string, eventId: string }} values
 * @returns {Thunk<{ kind: 'large' | 'source' | 'duplicate', values: Gift, twin?: Entry }[]>}
 */
export const questionsAbout = (values) => (dispatch, getState) => {
  const { eventId, replacesId, paperNo } = values;
  const draft = selectDraft(getState(), eventId);
  const twin = twinOf(draft, values, draft.get('entries', replacesId));
  const entry = { ...values, givenAt: dispatch(readClock()).time };
  const isLarge =
    values.amountPesewas >= LIMITS.confirmPesewas ||
    isLargeForeign(values.foreignAmount, values.foreignCurrency);
  // A leaf of its own shows that it is another gift.
  const isAlike =
    !replacesId &&
    !paperNo &&
    selectLatestGifts(getState(), eventId).some((each) => looksLikeDuplicate(entry, each));
  const kinds = [isLarge && 'large', twin ? 'source' : isAlike && 'duplicate'];
  return kinds.filter(Boolean).map((kind) => ({ kind, values, twin }));
};
