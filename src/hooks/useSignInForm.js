// A form that signs in with a code, and goes on to ask for more if the account is dormant.

import { useNavigation } from '@react-navigation/native';
import { useSchemaForm } from './useSchemaForm';

/**
 * @param {string} schema a key of the domain's `schemas`
 * @param {{ phone: string, code: string, password?: string }} defaultValues
 * @param {(values: object, isPresent: () => boolean) => Thunk} operation one of store/session's
 * @param {() => void} [onSignedIn] for a user who was signed in already, whose screens stay mounted
 * @returns {SchemaForm}
 */
export function useSignInForm(schema, defaultValues, operation, onSignedIn) {
  const navigation = useNavigation();
  const save = (values, isPresent) => (dispatch) =>
    dispatch(operation(values, isPresent)).catch((error) => {
      if (error.code !== 'account-dormant') throw error;
      return { phone: values.phone, password: values.password, ticket: error.params.ticket };
    });
  return useSchemaForm(schema, defaultValues, save, (dormant) =>
    dormant ? navigation.replace('Dormant', dormant) : onSignedIn?.(),
  );
}
