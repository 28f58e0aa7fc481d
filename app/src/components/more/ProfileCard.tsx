import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTheme } from 'styled-components/native';
import { useAppNavigation } from '../../navigation/routes';
import { useAppSelector } from '../../store/hooks';
import { selectMembership, selectProfile } from '../../store/slices/session';
import { Avatar, Card, Fill, Row, Text, Touchable } from '../common';
import { RoleChip } from '../team/RoleChip';

export function ProfileCard() {
  const { colors } = useTheme();
  const navigation = useAppNavigation();
  const user = useAppSelector(selectProfile)?.user;
  const membership = useAppSelector(selectMembership);
  if (!user || !membership) return null;
  return (
    <Touchable onPress={() => navigation.navigate('Profile')}>
      <Card>
        <Row $gap={12}>
          <Avatar name={user.displayName} size={56} />
          <Fill $gap={2}>
            <Text variant="heading" numberOfLines={2}>
              {user.displayName}
            </Text>
            <Text color="secondary" numberOfLines={2}>
              {membership.companyName}
            </Text>
            <Row>
              <RoleChip role={membership.role} />
            </Row>
          </Fill>
          <ChevronRight size={18} color={colors.secondaryText} />
        </Row>
      </Card>
    </Touchable>
  );
}
