import type { OwnMembership } from '@treuva/domain/contract/auth';
import type { Todos } from '@treuva/domain/contract/dashboard';
import { matchesQuery } from '@treuva/domain/searchText';
import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import styled, { useTheme } from 'styled-components/native';
import { useAppNavigation } from '../../navigation/routes';
import { useListCompanyOverviewsQuery } from '../../services/dashboard';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { switchCompany } from '../../store/sessionThunks';
import { selectProfile, selectScope } from '../../store/slices/session';
import {
  Avatar,
  Button,
  Chip,
  DividedRows,
  Fill,
  NoResults,
  Row,
  SearchBar,
  Sheet,
  Text,
  Touchable,
} from '../common';
import { useTodoItems } from './useTodoItems';

const MAX_COMPANIES_WITHOUT_SEARCH = 6;

const CompanyRow = styled(Row)`
  gap: 12px;
  padding: 10px 0px;
`;

function TodoChips({ todos }: { todos: Todos }) {
  const { t } = useTranslation();
  const items = useTodoItems(todos) ?? [];
  return (
    <Row $gap={4} $wrap>
      {items.map(({ title, chipLabel = title, tone }) => (
        <Chip key={title} tone={tone} label={chipLabel} />
      ))}
      {items.length === 0 && <Chip tone="good" label={t('home.companies.nothingWaiting')} />}
    </Row>
  );
}

/** Switches between the user's companies and shows what is waiting in each. */
export function CompanySheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const { tones } = useTheme();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const memberships = useAppSelector(selectProfile)?.memberships ?? [];
  const currentCompanyId = useAppSelector(selectScope)?.companyId;
  const { data: overviews } = useListCompanyOverviewsQuery();
  const [searchText, setSearchText] = useState('');
  const matches = memberships.filter(({ companyName }) => matchesQuery(companyName, searchText));

  function selectCompany(companyId: string) {
    onClose();
    void dispatch(switchCompany(companyId));
  }

  function openNewCompany() {
    onClose();
    navigation.navigate('NewCompany');
  }

  function renderCompany({ companyId, companyName }: OwnMembership) {
    const overview = overviews?.items.find(item => item.companyId === companyId);
    const isCurrent = companyId === currentCompanyId;
    return (
      <Touchable
        key={companyId}
        role="radio"
        aria-checked={isCurrent}
        onPress={() => selectCompany(companyId)}
      >
        <CompanyRow>
          <Avatar name={companyName} />
          <Fill $gap={4}>
            <Text variant="strong">{companyName}</Text>
            {overview && <TodoChips todos={overview} />}
          </Fill>
          {isCurrent && <Check size={20} color={tones.brand.icon} />}
        </CompanyRow>
      </Touchable>
    );
  }

  return (
    <Sheet
      title={t('home.companies.title')}
      onClose={onClose}
      toolbar={
        memberships.length > MAX_COMPANIES_WITHOUT_SEARCH && (
          <SearchBar
            label={t('common.search')}
            value={searchText}
            onChange={setSearchText}
            worksOffline
          />
        )
      }
      footer={
        <Button
          label={t('home.companies.create')}
          icon={Plus}
          variant="secondary"
          onPress={openNewCompany}
        />
      }
    >
      <View>
        {matches.length > 0 ? (
          <DividedRows>{matches.map(renderCompany)}</DividedRows>
        ) : (
          <NoResults />
        )}
      </View>
    </Sheet>
  );
}
