import { useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { useConfirmDiscard } from '../../hooks/useDiscardGuard';
import { Button, OfflineHint, Sheet, type SheetProps } from '../common';
import { createSubmitAction } from './useSchemaForm';

interface FormSheetProps<Values extends FieldValues, Output> extends Pick<
  SheetProps,
  'title' | 'onClose' | 'children'
> {
  form: UseFormReturn<Values, unknown, Output>;
  submitLabel: string;
  isDestructive?: boolean;
  /** Input that `form` does not hold, such as a picked file. */
  hasOtherInput?: boolean;
  /** True if `onSubmit` needs no server. Otherwise the button is disabled offline and says why. */
  worksOffline?: boolean;
  /** As in createSubmitAction(). It must close the sheet when it succeeds. */
  onSubmit: (values: Output) => unknown;
}

/** A sheet with a form and its submit button. It asks before discarding changed input. */
export function FormSheet<Values extends FieldValues, Output>({
  form,
  submitLabel,
  isDestructive,
  hasOtherInput = false,
  worksOffline = false,
  onSubmit,
  onClose,
  ...sheetProps
}: FormSheetProps<Values, Output>) {
  const { isDirty } = useFormState({ control: form.control });
  const confirmDiscard = useConfirmDiscard();

  async function requestClose() {
    const hasInput = isDirty || hasOtherInput;
    if (!hasInput || (await confirmDiscard())) onClose();
  }

  const footer = (
    <>
      {!worksOffline && <OfflineHint />}
      <Button
        label={submitLabel}
        variant={isDestructive ? 'destructive' : 'primary'}
        requiresServer={!worksOffline}
        onPress={createSubmitAction(form, onSubmit)}
      />
    </>
  );
  return <Sheet {...sheetProps} footer={footer} onClose={() => void requestClose()} />;
}
