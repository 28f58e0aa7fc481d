import { isRecentExpiry } from '@treuva/domain/team/invites';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../hooks/useToday';
import { useAppSelector } from '../../store/hooks';
import { selectProfile } from '../../store/slices/session';
import { Notice } from '../common';

export function ExpiredInviteNotices() {
  const { t } = useTranslation();
  const today = useToday();
  const profile = useAppSelector(selectProfile);
  return profile?.expiredInvites
    .filter(
      ({ expiryDate }) => profile.memberships.length === 0 || isRecentExpiry(expiryDate, today),
    )
    .map(({ id, companyName, expiryDate }) => (
      <Notice
        key={id}
        tone="attention"
        title={t('team.expiredInvite.title')}
        message={t('team.expiredInvite.message', { companyName, expiryDate })}
      />
    ));
}
