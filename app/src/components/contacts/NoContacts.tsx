import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../common';

interface NoContactsProps {
  type?: 'customer' | 'supplier';
  children?: ReactNode;
}

export function NoContacts({ type, children }: NoContactsProps) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={Users}
      title={t(`contacts.empty.${type ?? 'any'}`)}
      message={type ? t('contacts.empty.typeHint') : t('contacts.empty.message')}
    >
      {children}
    </EmptyState>
  );
}
