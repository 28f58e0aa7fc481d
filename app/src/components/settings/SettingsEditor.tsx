import type { Input } from '@treuva/domain/contract/endpoints';
import type { ReactNode } from 'react';
import { useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useAppNavigation } from '../../navigation/routes';
import { useUpdateCompanyMutation } from '../../services/company';
import { EditorScreen } from '../common';
import { createSubmitAction } from '../form';

interface SettingsEditorProps<Values extends FieldValues, Output> {
  title: string;
  form: UseFormReturn<Values, unknown, Output>;
  children: ReactNode;
}

/** Saves only the changed fields, so a value that moved meanwhile, such as the next number, stays. */
export function SettingsEditor<Values extends FieldValues, Output extends Input<'updateCompany'>>({
  title,
  form,
  children,
}: SettingsEditorProps<Values, Output>) {
  const navigation = useAppNavigation();
  const [updateCompany] = useUpdateCompanyMutation();
  const { isDirty, dirtyFields } = useFormState({ control: form.control });
  const allowLeaving = useDiscardGuard(isDirty);

  const saveChanges = createSubmitAction(form, async values => {
    const changes = Object.entries(values).filter(([name]) => name in dirtyFields);
    await updateCompany(Object.fromEntries(changes)).unwrap();
    allowLeaving();
    navigation.goBack();
  });

  return (
    <EditorScreen title={title} onSave={saveChanges}>
      {children}
    </EditorScreen>
  );
}
