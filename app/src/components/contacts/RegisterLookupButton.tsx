import type { RegisterRecord } from '@treuva/domain/contract/register';
import Search from 'lucide-react-native/icons/search';
import { useTranslation } from 'react-i18next';
import { useDisclosure } from '../../hooks/useDisclosure';
import { Button, Sheet } from '../common';
import { toAddressValues } from '../form';
import { RegisterLookup } from '../register/RegisterLookup';
import type { ContactForm } from './contactForm';

/** Fills in the form's name, UID and address from the commercial register. */
export function RegisterLookupButton({ form }: { form: ContactForm }) {
  const { t } = useTranslation();
  const sheet = useDisclosure();
  const label = t('contacts.form.lookUp');

  function applyRecord({ legalName, uid, address }: RegisterRecord) {
    const values = { ...form.getValues(), name: legalName, uid, address: toAddressValues(address) };
    form.reset(values, { keepDefaultValues: true });
    sheet.close();
  }

  return (
    <>
      <Button label={label} icon={Search} variant="secondary" requiresServer onPress={sheet.open} />
      {sheet.isOpen && (
        <Sheet title={label} onClose={sheet.close}>
          <RegisterLookup defaultQuery={form.getValues('name')} onSelect={applyRecord} />
        </Sheet>
      )}
    </>
  );
}
