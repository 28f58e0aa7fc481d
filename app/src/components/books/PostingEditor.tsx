import type { ReactNode } from 'react';
import { useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useAppNavigation } from '../../navigation/routes';
import { EditorScreen, showSuccessToast } from '../common';
import { createSubmitAction } from '../form';

interface PostingEditorProps<Values extends FieldValues, Output> {
  title: string;
  form: UseFormReturn<Values, unknown, Output>;
  onPost: (values: Output) => Promise<unknown>;
  /** Disables posting while the form holds its initial values. */
  requiresChange?: boolean;
  footer?: ReactNode;
  children: ReactNode;
}

/** An editor that posts to the journal and then closes. */
export function PostingEditor<Values extends FieldValues, Output>({
  form,
  onPost,
  requiresChange = false,
  children,
  ...screenProps
}: PostingEditorProps<Values, Output>) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { isDirty } = useFormState({ control: form.control });
  const allowLeaving = useDiscardGuard(isDirty);

  const postAndClose = createSubmitAction(form, async values => {
    await onPost(values);
    showSuccessToast(t('books.posted'));
    allowLeaving();
    navigation.goBack();
  });

  return (
    <EditorScreen
      {...screenProps}
      saveLabel={t('books.post')}
      onSave={requiresChange && !isDirty ? undefined : postAndClose}
    >
      {children}
    </EditorScreen>
  );
}
