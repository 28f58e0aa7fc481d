import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import SearchX from 'lucide-react-native/icons/search-x';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { isConnectionFailure, toFailure } from '../../api/requestError';
import type { Action } from '../../hooks/usePendingAction';
import { translateError } from '../../i18n/i18n';
import type { Tone } from '../../theme/themes';
import { Button } from './Button';
import { IconTile } from './IconTile';
import { Column } from './Layout';
import { Text } from './Text';

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  /** Says what to do next. */
  message: string;
  tone?: Tone;
  /** Buttons for the next step. */
  children?: ReactNode;
}

const Container = styled.View`
  align-items: center;
  gap: 16px;
  padding: 32px 16px;
`;

const Actions = styled.View`
  gap: 8px;
  min-width: 240px;
`;

export function EmptyState({ icon, title, message, tone, children }: EmptyStateProps) {
  return (
    <Container>
      <IconTile icon={icon} tone={tone} size={64} />
      <Column $gap={4}>
        <Text variant="heading" align="center">
          {title}
        </Text>
        <Text color="secondary" align="center">
          {message}
        </Text>
      </Column>
      {children ? <Actions>{children}</Actions> : null}
    </Container>
  );
}

/** For a search or filter that matches nothing. */
export function NoResults() {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={SearchX}
      tone="neutral"
      title={t('common.noResults.title')}
      message={t('common.noResults.message')}
    />
  );
}

export function ErrorState({ error, onRetry }: { error: unknown; onRetry: Action }) {
  const { t } = useTranslation();
  const isOffline = isConnectionFailure(toFailure(error));
  return (
    <EmptyState
      icon={isOffline ? WifiOff : CircleAlert}
      tone={isOffline ? 'attention' : 'danger'}
      title={isOffline ? t('common.offline.unavailable') : t('common.loadFailed')}
      message={translateError(error)}
    >
      <Button label={t('common.retry')} variant="secondary" onPress={onRetry} />
    </EmptyState>
  );
}
