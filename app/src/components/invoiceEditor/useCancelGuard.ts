import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useStore } from 'react-redux';
import { useConfirmDiscard } from '../../hooks/useDiscardGuard';
import type { LocalDraft } from '../../store/draftQueue/localDraft';
import { draftActions, selectDraft } from '../../store/slices/drafts';
import type { RootState } from '../../store/store';

/** Asks before the editor is left with edits, and then reverts the draft to its last Save. */
export function useCancelGuard({ localId, editedValues }: LocalDraft): void {
  const navigation = useNavigation();
  const store = useStore<RootState>();
  const confirmDiscard = useConfirmDiscard();

  async function confirmAndLeave(action: NavigationAction) {
    // An offline Save can finish before React renders again, so `editedValues` may be stale.
    const hasEdits = Boolean(selectDraft(store.getState(), localId)?.editedValues);
    if (hasEdits && !(await confirmDiscard())) return;
    store.dispatch(draftActions.discardEdits({ localId }));
    navigation.dispatch(action);
  }

  usePreventRemove(editedValues !== null, ({ data }) => void confirmAndLeave(data.action));
}
