// A form checked by one of the domain's schemas. What was typed stays as it is, whatever fails.

import { yupResolver } from '@hookform/resolvers/yup';
import { useEffect, useEffectEvent } from 'react';
import { useForm } from 'react-hook-form';
import { parse } from '../../functions/domain/fields';
import { schemas } from '../../functions/domain/schemas';
import { useAction } from './useAction';

/** @typedef {UseFormReturn & Runner & { submit: () => Promise<void> }} SchemaForm */

/**
 * @param {string} schema a key of the domain's `schemas`
 * @param {object} defaultValues
 * @returns {UseFormReturn}
 */
export const useFields = (schema, defaultValues) =>
  useForm({ resolver: yupResolver(schemas[schema]), defaultValues });

/**
 * Hands a form's clean values to `onValid` with no wait. The form's own submit takes a moment and
 * draws every field twice, so it is used only when there is a fault to show.
 * @param {UseFormReturn} form
 * @param {string} schema
 * @param {(values: object) => void} onValid
 */
export function submitAtOnce(form, schema, onValid) {
  let values;
  try {
    values = parse(schemas[schema], form.getValues());
  } catch {
    form.handleSubmit(onValid)();
    return;
  }
  onValid(values);
}

/**
 * `submit` checks the fields, then runs the thunk that `save` makes of their clean values.
 * @param {string} schema a key of the domain's `schemas`
 * @param {object} defaultValues
 * @param {(values: object, isPresent: () => boolean) => Thunk} save
 * @param {(result: *, fields: UseFormReturn) => void} [onSaved] is not called if the user has gone
 *   elsewhere
 * @returns {SchemaForm}
 */
export function useSchemaForm(schema, defaultValues, save, onSaved) {
  const fields = useFields(schema, defaultValues);
  const action = useAction();
  // The last try's result is cleared when a field changes.
  const onEdited = useEffectEvent(({ type }) => type === 'change' && action.clear());
  const { subscribe } = fields;
  useEffect(
    () => subscribe({ formState: { values: true }, callback: (edit) => onEdited(edit) }),
    [subscribe],
  );
  const submit = fields.handleSubmit(
    (values) =>
      action.run(save(values, action.isPresent), true, (result) => onSaved?.(result, fields)),
    action.clear,
  );
  return { ...fields, ...action, submit: () => submit() };
}
