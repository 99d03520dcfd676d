// A form checked by one of the domain's schemas. What was typed stays as it is, whatever fails.

import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { schemas } from '../../functions/domain/schemas';
import { useAction } from './useAction';

export const useFields = (schema, defaultValues) =>
  useForm({ resolver: yupResolver(schemas[schema]), defaultValues });

/** `submit` checks the fields, then runs the thunk that `save` makes of their clean values. */
export function useSchemaForm(schema, defaultValues, save) {
  const fields = useFields(schema, defaultValues);
  const action = useAction();
  const submit = fields.handleSubmit((values) => action.run(save(values, fields)), action.clear);
  return { ...fields, ...action, submit: () => submit() };
}
