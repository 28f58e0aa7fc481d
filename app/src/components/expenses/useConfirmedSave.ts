import { useTranslation } from 'react-i18next';
import { isFailure, type FailureCode } from '../../api/requestError';
import { translateError } from '../../i18n/i18n';
import { showErrorToast, useConfirm } from '../common';

type Flag = 'acceptDuplicate' | 'acceptLatePosting';
export type SaveFlags = Partial<Record<Flag, boolean>>;

const FLAGS_BY_CODE: Partial<Record<FailureCode, Flag>> = {
  duplicate_expense: 'acceptDuplicate',
  document_already_booked: 'acceptDuplicate',
  period_locked: 'acceptLatePosting',
};

/**
 * Returns a function that runs `save`, asks the user about each warning from the server, and repeats
 * `save` with the flag that accepts it. The function resolves to null if the user declines.
 */
export function useConfirmedSave() {
  const { t } = useTranslation();
  const confirm = useConfirm();

  return async function saveWithConfirmation<Result>(
    save: (flags: SaveFlags) => Promise<Result>,
    flags: SaveFlags = {},
  ): Promise<Result | null> {
    try {
      return await save(flags);
    } catch (error) {
      if (!isFailure(error)) throw error;
      const flag = FLAGS_BY_CODE[error.code];
      if (!flag) throw error;
      // A lock date that includes today refuses a late posting too.
      if (flags[flag]) {
        showErrorToast(error);
        return null;
      }
      const message =
        flag === 'acceptLatePosting'
          ? t('expenses.acceptLatePosting.message', { replace: error.params })
          : `${translateError(error)} ${t('expenses.acceptDuplicate.message')}`;
      const isConfirmed = await confirm({
        title: t(`expenses.${flag}.title`),
        message,
        confirmLabel: t(`expenses.${flag}.confirm`),
      });
      return isConfirmed ? saveWithConfirmation(save, { ...flags, [flag]: true }) : null;
    }
  };
}
