import type { TeamMember } from '@treuva/domain/contract/team';
import { hasInviteMailFailed } from '@treuva/domain/team/invites';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Mail from 'lucide-react-native/icons/mail';
import { useTranslation } from 'react-i18next';
import styled, { useTheme } from 'styled-components/native';
import { Avatar, Chip, Fill, IconTile, Row, Text, Touchable } from '../common';
import { RoleChip } from './RoleChip';
import { useIsOwnMembership } from './useIsOwnMembership';

const Container = styled(Row)`
  padding: 12px 0px;
`;

export function MemberRow({ member, onPress }: { member: TeamMember; onPress: () => void }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isOwn = useIsOwnMembership(member);
  const { displayName, email, role, expiryDate, isExpired } = member;
  const inviteTone = isExpired ? 'attention' : 'neutral';
  return (
    <Touchable onPress={onPress}>
      <Container $gap={12}>
        {displayName ? (
          <Avatar name={displayName} />
        ) : (
          <IconTile icon={Mail} tone={inviteTone} size={40} />
        )}
        <Fill $gap={4}>
          <Text variant="strong">{displayName ?? email}</Text>
          {displayName !== null && (
            <Text variant="caption" color="secondary">
              {email}
            </Text>
          )}
          <Row $gap={4} $wrap>
            <RoleChip role={role} />
            {isOwn && <Chip label={t('team.you')} />}
            {expiryDate !== null && (
              <Chip
                label={isExpired ? t('team.expired') : t('team.expiresOn', { expiryDate })}
                tone={inviteTone}
              />
            )}
            {hasInviteMailFailed(member) && (
              <Chip label={t('deliveries.statuses.failed')} tone="danger" />
            )}
          </Row>
        </Fill>
        <ChevronRight size={18} color={colors.secondaryText} />
      </Container>
    </Touchable>
  );
}
