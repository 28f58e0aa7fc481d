import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down';
import { useTranslation } from 'react-i18next';
import styled, { useTheme } from 'styled-components/native';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useAppSelector } from '../../store/hooks';
import { selectMembership, selectProfile } from '../../store/slices/session';
import { Row, Text, Touchable } from '../common';
import { CompanySheet } from './CompanySheet';
import { TodoChip } from './TodoChip';

const Container = styled.View`
  margin-bottom: -8px;
  padding-top: 12px;
`;

const CompanyName = styled(Row)`
  gap: 4px;
  min-height: ${({ theme }) => theme.minTouchSize}px;
`;

export function HomeHeader() {
  const { t } = useTranslation();
  const { tones } = useTheme();
  const companySheet = useDisclosure();
  const firstName = useAppSelector(state => selectProfile(state)?.user.displayName.split(' ')[0]);
  const companyName = useAppSelector(state => selectMembership(state)?.companyName);

  return (
    <Container>
      <Text role="heading" variant="display" numberOfLines={2}>
        {t('home.greeting', { name: firstName })}
      </Text>
      <Row $gap={12}>
        <Touchable
          aria-label={t('home.companies.switch', { companyName })}
          style={{ flex: 1 }}
          onPress={companySheet.open}
        >
          <CompanyName>
            <Text variant="strong" color="brand" numberOfLines={1}>
              {companyName}
            </Text>
            <ChevronsUpDown size={16} color={tones.brand.icon} style={{ flexShrink: 0 }} />
          </CompanyName>
        </Touchable>
        <TodoChip />
      </Row>
      {companySheet.isOpen && <CompanySheet onClose={companySheet.close} />}
    </Container>
  );
}
