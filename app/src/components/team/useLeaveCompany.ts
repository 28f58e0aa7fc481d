import { useTranslation } from 'react-i18next';
import { useLeaveCompanyMutation } from '../../services/team';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { refreshProfile } from '../../store/sessionThunks';
import { selectMembership } from '../../store/slices/session';
import { useConfirm } from '../common';

/** Returns a function that asks for confirmation, then ends the user's own membership. */
export function useLeaveCompany(): () => Promise<void> {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const companyName = useAppSelector(state => selectMembership(state)?.companyName);
  const [leaveCompany] = useLeaveCompanyMutation();

  return async () => {
    const isConfirmed = await confirm({
      title: t('team.leave.title'),
      message: t('team.leave.message', { companyName }),
      confirmLabel: t('team.leave.action'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await leaveCompany();
    await dispatch(refreshProfile());
  };
}
