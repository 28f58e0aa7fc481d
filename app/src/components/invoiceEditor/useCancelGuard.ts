import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useConfirmDiscard } from '../../hooks/useDiscardGuard';
import { useAppStore } from '../../store/hooks';
import { draftActions, selectDraft } from '../../store/slices/drafts';
import type { OpenDraft } from './useOpenDraft';

/** Asks before the editor is left with edits, and then reverts the draft to its last Save. */
export function useCancelGuard({ localId, hasEdits }: OpenDraft): void {
  const navigation = useNavigation();
  const store = useAppStore();
  const confirmDiscard = useConfirmDiscard();

  async function confirmAndLeave(action: NavigationAction) {
    // An offline Save can finish before React renders again, so `hasEdits` may be stale.
    const draft = selectDraft(store.getState(), localId);
    if (draft?.editedValues && !(await confirmDiscard())) return;
    store.dispatch(draftActions.discardEdits({ localId }));
    navigation.dispatch(action);
  }

  usePreventRemove(hasEdits, ({ data }) => void confirmAndLeave(data.action));
}
