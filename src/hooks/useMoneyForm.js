// A form with a sum of money, which is asked about before saving if it is very large.

import { useState } from 'react';
import { LIMITS } from '../../functions/domain/limits';
import { useSchemaForm } from './useSchemaForm';

/**
 * Takes what `useSchemaForm` does.
 * @returns that form, with `question`: the props of a LargeAmountSheet while one is to be shown
 */
export function useMoneyForm(schema, defaultValues, save, onSaved) {
  const form = useSchemaForm(schema, defaultValues, save, onSaved);
  const [asked, setAsked] = useState(null);

  function proceed(values) {
    setAsked(null);
    return form.run(save(values), true, onSaved);
  }
  const check = (values) =>
    values.amountPesewas >= LIMITS.confirmPesewas ? setAsked(values) : proceed(values);

  return {
    ...form,
    submit: () => form.handleSubmit(check, form.clear)(),
    question: asked && {
      amount: asked.amountPesewas,
      onConfirm: () => proceed(asked),
      onCancel: () => setAsked(null),
    },
  };
}
