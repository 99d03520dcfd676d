// The Record form: checks, the questions that come before saving, and the save itself.

import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useDispatch, useStore } from 'react-redux';

import { formValuesOf } from '../../functions/domain/giftFields';
import { selectPinned } from '../store/book/selectors';
import { dropUnfinished, keepUnfinished } from '../store/entries/unfinished';
import { recordContribution } from '../store/entries/operations';
import { selectUid } from '../store/session/slice';
import { useQuestions } from './useQuestions';
import { submitAtOnce, useFields } from './useSchemaForm';
import { useServices } from './useServices';

/**
 * @typedef {{ replacing?: Entry, typed?: object, preset?: Partial<Gift> }} RecordStart what the
 *   form opens with. `replacing` is the entry that is being corrected; nothing happens to it until
 *   the form is saved. `typed` are the values of a form that a sign-out cut short, and `preset`
 *   those of a payment towards a pledge.
 */

/**
 * @param {RecordStart & { eventId: string, uid: string, id: string }} subject of the new entry
 * @returns {{ form: UseFormReturn, needsReason: boolean, error: ?ShownError, submit: () => void,
 *   question: ?QuestionProps }}
 */
export function useRecordForm({ eventId, uid, replacing, typed, preset, id }) {
  const dispatch = useDispatch();
  const store = useStore();
  const { haptics } = useServices();
  const needsReason = Boolean(replacing) && replacing.status !== 'void';
  const schema = needsReason ? 'correction' : 'entry';
  const [blank] = useState(() =>
    formValuesOf(
      replacing
        ? { ...replacing, replacesId: replacing.id, correctionReason: null }
        : { collectorId: uid, ...(preset ?? { givenTo: selectPinned(store.getState(), eventId) }) },
    ),
  );
  const form = useFields(schema, blank);
  const [error, setError] = useState(null);
  const taken = useRef(false);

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
    return () => onClosed();
  }, []);

  async function save(values) {
    if (taken.current) return;
    taken.current = true;
    try {
      await dispatch(recordContribution(values));
      haptics.saved();
    } catch (failure) {
      taken.current = false;
      setError(failure);
    }
  }

  const questions = useQuestions(save);
  const check = (values) => taken.current || questions.check({ ...values, id, eventId });
  const submit = () => submitAtOnce(form, schema, check);

  return { form, needsReason, error, submit, question: questions.question };
}
