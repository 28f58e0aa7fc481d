import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useConfirmDiscard } from '../../hooks/useDiscardGuard';
import type { LocalDraft } from '../../store/draftQueue/localDraft';
import { useAppDispatch } from '../../store/hooks';
import { draftActions } from '../../store/slices/drafts';

/** Asks before the editor is left with edits, and then reverts the draft to its last Save. */
export function useCancelGuard({ localId, editedValues }: LocalDraft): void {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const confirmDiscard = useConfirmDiscard();

  async function discardAndLeave(action: NavigationAction) {
    if (!(await confirmDiscard())) return;
    dispatch(draftActions.discardEdits({ localId }));
    navigation.dispatch(action);
  }

  usePreventRemove(editedValues !== null, ({ data }) => void discardAndLeave(data.action));
}
