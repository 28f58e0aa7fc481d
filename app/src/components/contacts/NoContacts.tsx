import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../common';

export function NoContacts({ children }: { children?: ReactNode }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={Users}
      title={t('contacts.empty.title')}
      message={t('contacts.empty.message')}
    >
      {children}
    </EmptyState>
  );
}
