import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { Button, QueryFallback, Screen } from '../../components/common';
import { ContactActions } from '../../components/contacts/ContactActions';
import { ContactDetailsCard } from '../../components/contacts/ContactDetailsCard';
import { ContactHeaderCard } from '../../components/contacts/ContactHeaderCard';
import { usePermission } from '../../hooks/usePermission';
import { useAppNavigation, type ScreenProps } from '../../navigation/routes';
import { useGetContactQuery } from '../../services/contacts';

export function ContactDetailScreen({ route }: ScreenProps<'ContactDetail'>) {
  const { contactId } = route.params;
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const canCreateInvoice = usePermission('drafts.write');
  const query = useGetContactQuery({ id: contactId });
  const contact = query.currentData;

  if (!contact) {
    return (
      <Screen title={t('contacts.contact')}>
        <QueryFallback query={query} />
      </Screen>
    );
  }

  const footer = canCreateInvoice && !contact.archived && (
    <Button
      label={t('common.create.invoice')}
      icon={Plus}
      onPress={() => navigation.navigate('InvoiceEditor', { contactId })}
    />
  );
  return (
    <Screen
      title={t('contacts.contact')}
      actions={<ContactActions contact={contact} />}
      footer={footer}
    >
      <ContactHeaderCard contact={contact} />
      <ContactDetailsCard contact={contact} />
    </Screen>
  );
}
