import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '../components/common/ConfirmSheet';

/** Returns a function that asks whether to throw away unsaved input. */
export function useConfirmDiscard(): () => Promise<boolean> {
  const { t } = useTranslation();
  const confirm = useConfirm();
  return () =>
    confirm({
      title: t('common.discard.title'),
      message: t('common.discard.message'),
      confirmLabel: t('common.discard.confirm'),
      cancelLabel: t('common.discard.cancel'),
      isDestructive: true,
    });
}

/**
 * Asks before the screen is left while `isDirty`. Returns `allowLeaving`: call it after a
 * successful save, before navigating away.
 */
export function useDiscardGuard(isDirty: boolean): () => void {
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard();
  const isLeavingAllowed = useRef(false);

  usePreventRemove(isDirty, ({ data: { action } }) => {
    if (isLeavingAllowed.current) return navigation.dispatch(action);
    void confirmDiscard().then(isConfirmed => isConfirmed && navigation.dispatch(action));
  });

  return () => {
    isLeavingAllowed.current = true;
  };
}
