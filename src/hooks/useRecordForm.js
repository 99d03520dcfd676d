// The Record form: checks, the questions that come before saving, and the save itself.

import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useDispatch, useStore } from 'react-redux';
import { isLargeForeign } from '../../functions/domain/currencies';
import { looksLikeDuplicate } from '../../functions/domain/entry';
import { parse } from '../../functions/domain/fields';
import { formValuesOf } from '../../functions/domain/giftFields';
import { LIMITS } from '../../functions/domain/limits';
import { schemas } from '../../functions/domain/schemas';
import { DOUBLE_TAP_MS } from '../constants/theme';
import { selectLatestGifts } from '../store/book/reckonings';
import { selectPinned } from '../store/book/selectors';
import { dropUnfinished, keepUnfinished } from '../store/entries/unfinished';
import { recordContribution } from '../store/entries/operations';
import { readClock } from '../store/phone/operations';
import { selectUid } from '../store/session/slice';
import { useFields } from './useSchemaForm';
import { useServices } from './useServices';

/**
 * @param {{ eventId: string, uid: string, id: string, replacing?: object }} subject `replacing` is the
 *   entry that is being corrected. Nothing happens to it until this form is saved.
 *   `typed` are the values of a form that a sign-out cut short.
 * @returns `question` is `{ kind: 'large' | 'duplicate', values }` while one waits for its answer
 */
export function useRecordForm({ eventId, uid, replacing, typed, id }) {
  const dispatch = useDispatch();
  const store = useStore();
  const { haptics } = useServices();
  const needsReason = Boolean(replacing) && replacing.status !== 'void';
  const schema = needsReason ? 'correction' : 'entry';
  const [blank] = useState(() =>
    formValuesOf(
      replacing
        ? { ...replacing, replacesId: replacing.id, correctionReason: null }
        : { collectorId: uid, givenTo: selectPinned(store.getState(), eventId) },
    ),
  );
  const form = useFields(schema, blank);
  const [asking, setAsking] = useState(null);
  const [error, setError] = useState(null);
  const taken = useRef(false);
  const isFresh = useRef(true);

  const onOpened = useEffectEvent(() => {
    if (!typed) return;
    form.reset(typed, { keepDefaultValues: true });
    dispatch(dropUnfinished(uid));
  });
  const onClosed = useEffectEvent(() => {
    const values = form.getValues();
    const isCutShort = selectUid(store.getState()) !== uid && !taken.current;
    const isTyped = JSON.stringify(values) !== JSON.stringify(blank);
    if (isCutShort && isTyped) dispatch(keepUnfinished(uid, { eventId, replacing, values }));
  });
  useEffect(() => {
    onOpened();
    setTimeout(() => (isFresh.current = false), DOUBLE_TAP_MS);
    return () => onClosed();
  }, []);

  async function save(values) {
    taken.current = true;
    try {
      await dispatch(recordContribution({ ...values, id, eventId }));
      haptics.saved();
    } catch (failure) {
      taken.current = false;
      setError(failure);
    }
  }

  function proceed(values, kinds) {
    if (taken.current) return;
    setAsking(kinds.length ? { values, kinds } : null);
    if (!kinds.length) save(values);
  }

  function check(values) {
    const entry = { ...values, givenAt: dispatch(readClock()).time };
    const earlier = replacing ? [] : selectLatestGifts(store.getState(), eventId);
    const isLarge =
      values.amountPesewas >= LIMITS.confirmPesewas ||
      isLargeForeign(values.foreignAmount, values.foreignCurrency);
    const kinds = [
      isLarge && 'large',
      earlier.some((each) => looksLikeDuplicate(entry, each)) && 'duplicate',
    ];
    proceed(values, kinds.filter(Boolean));
  }

  // The form's own submit draws every field twice, so it is used only when there is a fault to show.
  function submit() {
    let values;
    try {
      values = parse(schemas[schema], form.getValues());
    } catch {
      // Save appears under the thumb that tapped "Next contribution", and may get its second tap.
      if (!isFresh.current || form.getValues('contributorName')) form.handleSubmit(check)();
      return;
    }
    check(values);
  }

  return {
    form,
    needsReason,
    error,
    submit,
    question: asking && { kind: asking.kinds[0], values: asking.values },
    confirm: () => proceed(asking.values, asking.kinds.slice(1)),
    cancel: () => setAsking(null),
  };
}
