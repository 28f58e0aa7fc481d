import { yupResolver } from '@hookform/resolvers/yup';
import { useEffect } from 'react';
import {
  useForm,
  type DefaultValues,
  type FieldPath,
  type FieldValues,
  type Resolver,
  type UseFormReturn,
} from 'react-hook-form';
import type { AnyObjectSchema, InferType } from 'yup';
import { isFailure } from '../../api/requestError';
import { i18n } from '../../i18n/i18n';
import { hideToast, showErrorToast } from '../common';

/**
 * A form validated by a schema of the contract. `defaultValues` hold what the fields show, mostly
 * strings; the submit handler receives the schema's normalized output.
 */
export function useSchemaForm<Values extends FieldValues, Schema extends AnyObjectSchema>(
  schema: Schema,
  defaultValues: Values,
) {
  // This toast points to the form's fields, so it must not outlive them.
  useEffect(() => () => hideToast(i18n.t('errors.invalid_input')), []);
  return useForm<Values, unknown, InferType<Schema>>({
    defaultValues: defaultValues as DefaultValues<Values>,
    resolver: yupResolver(schema, { abortEarly: false, stripUnknown: true }) as Resolver<
      Values,
      unknown,
      InferType<Schema>
    >,
  });
}

/**
 * Returns the action for a Save button. `save` should await `mutation(values).unwrap()`: if the
 * server rejects it, the form keeps its input and shows the server's errors at their fields.
 */
export function createSubmitAction<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  save: (values: Output) => unknown,
): () => Promise<void> {
  async function saveValidValues(values: Output) {
    hideToast();
    try {
      await save(values);
    } catch (error) {
      if (!isFailure(error)) throw error;
      for (const [path, message] of Object.entries(error.fields ?? {})) {
        form.setError(path.replace(/\[(\d+)]/g, '.$1') as FieldPath<Values>, { message });
      }
    }
  }
  return form.handleSubmit(saveValidValues, () => showErrorToast(i18n.t('errors.invalid_input')));
}
