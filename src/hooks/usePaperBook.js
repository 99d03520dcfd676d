// Typing up a paper book: each line is saved as a contribution, and the next is ready at once.

import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { formValuesOf } from '../../functions/domain/giftFields';
import { isSlipNumber, nextPaperNumber } from '../../functions/domain/sources';
import { recordContribution } from '../store/entries/operations';
import { useEvent } from './useEvent';
import { useQuestions } from './useQuestions';
import { submitAtOnce, useFields } from './useSchemaForm';
import { useServices } from './useServices';

/**
 * @param {string} eventId
 * @returns {{ form: UseFormReturn, ids: string[], error: ?ShownError, question: ?QuestionProps,
 *   submit: () => void }} `ids` are the entries saved since the screen opened, latest first
 */
export function usePaperBook(eventId) {
  const dispatch = useDispatch();
  const { haptics, newId } = useServices();
  const { uid } = useEvent(eventId);
  const form = useFields(
    'leaf',
    formValuesOf({ collectorId: uid, skipAnnouncing: true, skipSms: true }),
  );
  const [ids, setIds] = useState([]);
  const [error, setError] = useState(null);

  async function save(values) {
    const typed = form.getValues();
    // Reset before the save is awaited, or the reset would wipe the next line.
    const paperNo = nextPaperNumber(values.paperNo);
    const blank = { ...typed, paperNo, contributorName: '', amountPesewas: '' };
    form.reset(blank, { keepFieldsRef: true });
    form.setFocus(isSlipNumber(values.paperNo) ? 'paperNo' : 'contributorName');
    try {
      await dispatch(recordContribution(values));
      haptics.saved();
      setIds((saved) => [values.id, ...saved]);
      setError(null);
    } catch (failure) {
      form.reset(typed, { keepDefaultValues: true, keepFieldsRef: true });
      setError(failure);
    }
  }
  const { check, question } = useQuestions(save);

  const submit = () =>
    submitAtOnce(form, 'leaf', (values) => check({ ...values, id: newId(), eventId }));

  return { form, ids, error, question, submit };
}
