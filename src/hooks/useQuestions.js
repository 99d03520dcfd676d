// Asks the questions that come before a gift is saved, one after another.

import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { questionsAbout } from '../store/entries/questions';

/**
 * @param {(values: Gift & { id: string, eventId: string }) => void} save is called once every
 *   question has had a yes
 * @returns {{ check: (values: Gift & { id: string, eventId: string }) => void,
 *   question: ?QuestionProps }}
 */
export function useQuestions(save) {
  const dispatch = useDispatch();
  const [[asked, ...others], setQuestions] = useState([]);

  function proceed(values, questions) {
    setQuestions((now) => (now.length || questions.length ? questions : now));
    if (!questions.length) save(values);
  }

  return {
    check: (values) => proceed(values, dispatch(questionsAbout(values))),
    question: asked && {
      ...asked,
      onConfirm: () => proceed(asked.values, others),
      onCancel: () => setQuestions([]),
    },
  };
}
