import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../navigation/routes';
import { saveDraft } from '../../store/draftQueue/editorThunks';
import { hasUnsyncedChanges, type LocalDraft } from '../../store/draftQueue/localDraft';
import { useAppDispatch } from '../../store/hooks';
import { draftActions } from '../../store/slices/drafts';
import { showErrorToast, showSuccessToast } from '../common';
import { createSubmitAction } from '../form';
import { toSendableDraft, type SendableDraft } from './send/sendableDraft';
import type { DetailsForm } from './useDetailsForm';
import { useLeaveEditor } from './useLeaveEditor';
import type { OpenDraft } from './useOpenDraft';
import { useSendInvoice } from './useSendInvoice';

/** The actions of the editor's buttons. Each one saves the draft first. */
export function useEditorActions(draft: OpenDraft, form: DetailsForm) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const sendInvoice = useSendInvoice();
  const leaveEditor = useLeaveEditor();
  const { localId, contact, lines } = draft;

  /** `onSaved` is skipped if the server rejects the draft, or the user has left meanwhile. */
  function createSaveAction(onSaved: (savedDraft: LocalDraft) => unknown) {
    return createSubmitAction(form, async () => {
      if (!contact) return showErrorToast(t('invoiceEditor.customer.required'));
      const savedDraft = await dispatch(saveDraft(localId));
      if (savedDraft && !savedDraft.failure && navigation.isFocused()) await onSaved(savedDraft);
    });
  }

  /** Like createSaveAction(), for an action that needs the same draft to be on the server. */
  function createServerAction(onSynced: (syncedDraft: SendableDraft) => unknown) {
    return createSaveAction(savedDraft => {
      const syncedDraft = toSendableDraft(savedDraft);
      if (!syncedDraft) return showErrorToast(t('invoiceEditor.savedLocally'));
      // After a conflict the user must first see that this is now a copy.
      if (syncedDraft.id === draft.invoiceId) return onSynced(syncedDraft);
    });
  }

  const saveAndLeave = createSaveAction(savedDraft => {
    const isSynced = !hasUnsyncedChanges(savedDraft);
    const hadConflict = savedDraft.invoiceId !== draft.invoiceId;
    if (!hadConflict) showSuccessToast(t(`invoiceEditor.${isSynced ? 'saved' : 'savedLocally'}`));
    leaveEditor(isSynced ? savedDraft.invoiceId : null);
  });

  const previewDraft = createServerAction(({ id }) =>
    navigation.navigate('InvoicePdf', { invoiceId: id, title: t('invoiceEditor.preview') }),
  );

  const saveAndSend = createServerAction(async syncedDraft => {
    if ((await sendInvoice(syncedDraft)) !== 'not_issued') leaveEditor(syncedDraft.id);
  });

  function sendDraft() {
    return lines.length > 0 ? saveAndSend() : showErrorToast(t('invoiceEditor.lines.required'));
  }

  function markReady() {
    if (lines.length === 0) return showErrorToast(t('invoiceEditor.lines.required'));
    dispatch(draftActions.editDraft({ localId, changes: { readyToSend: true } }));
    return saveAndLeave();
  }

  return { saveAndLeave, previewDraft, sendDraft, markReady };
}

export type EditorActions = ReturnType<typeof useEditorActions>;
