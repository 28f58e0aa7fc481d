import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import styled, { useTheme } from 'styled-components/native';
import { useImmediateText } from '../../hooks/useImmediateText';
import { useIsOnline } from '../../hooks/useIsOnline';
import { IconButton } from './IconButton';
import { Input, InputFrame } from './Input';

interface SearchBarProps {
  /** Also the placeholder. */
  label: string;
  value: string;
  onChange: (text: string) => void;
  /** True if the search filters local data. Otherwise it is disabled offline and says why. */
  worksOffline?: boolean;
}

const MAX_SEARCH_LENGTH = 100;

const Frame = styled(InputFrame)`
  padding-right: 0px;
  background-color: ${({ theme }) => theme.colors.card};
`;

export function SearchBar({ label, value, onChange, worksOffline = false }: SearchBarProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isEnabled = useIsOnline() || worksOffline;
  const [text, changeText] = useImmediateText(value, onChange);
  return (
    <Frame>
      <Search size={18} color={colors.secondaryText} />
      <Input
        role="searchbox"
        aria-label={label}
        placeholder={isEnabled ? label : t('common.offline.search')}
        value={isEnabled ? text : ''}
        onChangeText={changeText}
        readOnly={!isEnabled}
        maxLength={MAX_SEARCH_LENGTH}
        enterKeyHint="search"
        autoCapitalize="none"
        autoCorrect={false}
      />
      {isEnabled && text !== '' && (
        <IconButton
          icon={X}
          label={t('common.clearSearch')}
          color="secondary"
          onPress={() => changeText('')}
        />
      )}
    </Frame>
  );
}
