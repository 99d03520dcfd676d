// A form with a sum of money, which is asked about before saving if it is very large.

import { useState } from 'react';
import { isLargeForeign } from '../../functions/domain/currencies';
import { LIMITS } from '../../functions/domain/limits';
import { useSchemaForm } from './useSchemaForm';

/**
 * @typedef {SchemaForm & { question: ?object }} MoneyForm `question` is the props of a
 *   LargeAmountSheet while one is to be shown
 */

/**
 * @param {string} schema a key of the domain's `schemas`
 * @param {object} defaultValues
 * @param {(values: object) => Thunk} save is given the clean values
 * @param {(result: *) => void} [onSaved]
 * @param {{ allTyped?: boolean }} [options] whether the user typed the starting values too
 * @returns {MoneyForm}
 */
export function useMoneyForm(schema, defaultValues, save, onSaved, { allTyped } = {}) {
  const form = useSchemaForm(schema, defaultValues, save, onSaved);
  const [asked, setAsked] = useState(null);

  function proceed(values) {
    setAsked(null);
    return form.run(save(values), true, onSaved);
  }
  function check(values) {
    // A sum that the app filled in, or that was counted, was never said in old cedis.
    const wasTyped = (name) =>
      allTyped ||
      (form.getValues(name) !== defaultValues[name] &&
        !(values.counted && name === 'amountPesewas'));
    const typed = (name) => (wasTyped(name) && values[name]) || 0;
    const amount = Math.max(
      typed('amountPesewas') + typed('chequesPesewas'),
      typed('arrivedPesewas'),
    );
    if (amount >= LIMITS.confirmPesewas) return setAsked({ values, amount });
    for (const [currency, notes] of Object.entries(values.foreign ?? {})) {
      if (isLargeForeign(notes, currency)) return setAsked({ values, amount: notes, currency });
    }
    return proceed(values);
  }

  return {
    ...form,
    submit: () => form.handleSubmit(check, form.clear)(),
    question: asked && {
      amount: asked.amount,
      currency: asked.currency,
      onConfirm: () => proceed(asked.values),
      onCancel: () => setAsked(null),
    },
  };
}
