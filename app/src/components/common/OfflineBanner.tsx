import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import styled, { useTheme } from 'styled-components/native';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useAppSelector } from '../../store/hooks';
import { selectScope } from '../../store/slices/session';
import { Text } from './Text';

const Banner = styled.View`
  flex-direction: row;
  align-items: center;
  justify-content: center;
  gap: 8px;
  margin-bottom: 4px;
  padding: 6px ${({ theme }) => theme.screenMargin}px;
  background-color: ${({ theme }) => theme.tones.attention.tint};
`;

export function OfflineBanner() {
  const { t } = useTranslation();
  const { tones } = useTheme();
  const isOnline = useIsOnline();
  const hasCompany = useAppSelector(selectScope) !== null;
  if (isOnline || !hasCompany) return null;
  return (
    <Banner role="status">
      <WifiOff size={14} color={tones.attention.text} />
      <Text variant="label" color="attention">
        {t('common.offline.banner')}
      </Text>
    </Banner>
  );
}
