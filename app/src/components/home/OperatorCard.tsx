import ChevronRight from 'lucide-react-native/icons/chevron-right';
import UserCheck from 'lucide-react-native/icons/user-check';
import { useTranslation } from 'react-i18next';
import { useTheme } from 'styled-components/native';
import { useRole } from '../../hooks/usePermission';
import { useAppNavigation } from '../../navigation/routes';
import { useListMembersQuery } from '../../services/team';
import { Card, Fill, IconTile, Row, Text, Touchable } from '../common';

export function OperatorCard() {
  const { t } = useTranslation();
  const { tones } = useTheme();
  const navigation = useAppNavigation();
  const isOperator = useRole() === 'operator';
  const members = useListMembersQuery().currentData?.items ?? [];
  const operators = members.filter(
    ({ role, status }) => role === 'operator' && status === 'active',
  );
  if (isOperator || operators.length === 0) return null;

  return (
    <Touchable onPress={() => navigation.navigate('Notes')}>
      <Card $tone="good">
        <Row $gap={12}>
          <IconTile icon={UserCheck} tone="good" size={44} />
          <Fill>
            <Text variant="caption" color="neutral">
              {t('home.operator.title')}
            </Text>
            <Text variant="heading">{operators.map(member => member.displayName).join(', ')}</Text>
            <Text variant="label" color="good">
              {t('home.operator.action')}
            </Text>
          </Fill>
          <ChevronRight size={20} color={tones.good.text} />
        </Row>
      </Card>
    </Touchable>
  );
}
