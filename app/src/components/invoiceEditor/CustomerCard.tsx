import { skipToken } from '@reduxjs/toolkit/query';
import { formatAddressLines } from '@treuva/domain/address';
import type { Contact } from '@treuva/domain/contract/contacts';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useGetContactQuery } from '../../services/contacts';
import type { DraftValues } from '../../store/draftQueue/localDraft';
import { useAppDispatch } from '../../store/hooks';
import { draftActions } from '../../store/slices/drafts';
import { Avatar, IconTile, ListRow, RowGroup } from '../common';
import { ContactPickerSheet } from '../contacts/ContactPickerSheet';

interface CustomerCardProps extends Pick<DraftValues, 'contact'> {
  localId: string;
}

/** Opens the picker by itself if the draft has no customer yet. */
export const CustomerCard = memo(function CustomerCard({ localId, contact }: CustomerCardProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const picker = useDisclosure(contact === null);
  const { currentData: details } = useGetContactQuery(contact ? { id: contact.id } : skipToken);

  function selectContact({ id, name }: Contact) {
    dispatch(draftActions.editDraft({ localId, changes: { contact: { id, name } } }));
  }

  function formatDetails({ address, email }: Contact): string {
    const addressText = formatAddressLines(address).join(', ');
    return `${addressText}\n${email ?? t('invoiceEditor.customer.noEmail')}`.trim();
  }

  return (
    <>
      <RowGroup>
        <ListRow
          title={contact?.name ?? t('invoiceEditor.customer.choose')}
          titleColor={contact ? 'default' : 'brand'}
          subtitle={details && formatDetails(details)}
          leading={
            contact ? <Avatar name={contact.name} /> : <IconTile icon={UserPlus} size={40} />
          }
          onPress={picker.open}
        />
      </RowGroup>
      {picker.isOpen && (
        <ContactPickerSheet
          type="customer"
          allowsCreate
          onSelect={selectContact}
          onClose={picker.close}
        />
      )}
    </>
  );
});
