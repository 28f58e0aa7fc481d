import KeyRound from 'lucide-react-native/icons/key-round';
import { useTranslation } from 'react-i18next';
import {
  Avatar,
  Card,
  Column,
  IconTile,
  ListRow,
  RowGroup,
  Screen,
  Section,
  Text,
} from '../../components/common';
import { LanguageRow } from '../../components/more/LanguageRow';
import { NameRow } from '../../components/more/NameRow';
import { SignOutEverywhereRow } from '../../components/more/SignOutEverywhereRow';
import { LeaveCompanyRow } from '../../components/team/LeaveCompanyRow';
import { useAppSelector } from '../../store/hooks';
import { selectMembership, selectProfile } from '../../store/slices/session';

export function ProfileScreen() {
  const { t } = useTranslation();
  const user = useAppSelector(selectProfile)?.user;
  const membership = useAppSelector(selectMembership);
  if (!user || !membership) return null;
  const { role, companyName } = membership;
  return (
    <Screen title={t('more.profile.title')}>
      <Card>
        <Column $gap={4} $align="center">
          <Avatar name={user.displayName} size={64} />
          <Text variant="heading" align="center">
            {user.displayName}
          </Text>
          <Text color="secondary" align="center" selectable>
            {user.email}
          </Text>
        </Column>
      </Card>
      <RowGroup>
        <NameRow displayName={user.displayName} />
        <LanguageRow />
        <SignOutEverywhereRow />
      </RowGroup>
      <Section title={t('more.profile.roleAt', { companyName })}>
        <RowGroup>
          <ListRow
            title={t(`team.roles.${role}`)}
            subtitle={t(`team.roleDescriptions.${role}`)}
            leading={<IconTile icon={KeyRound} />}
          />
          <LeaveCompanyRow membership={membership} />
        </RowGroup>
      </Section>
    </Screen>
  );
}
