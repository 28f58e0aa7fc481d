import type { JournalEntry } from '@treuva/domain/contract/books';
import Paperclip from 'lucide-react-native/icons/paperclip';
import { useTranslation } from 'react-i18next';
import { useDisclosure } from '../../hooks/useDisclosure';
import { usePermission } from '../../hooks/usePermission';
import { useAppNavigation } from '../../navigation/routes';
import { useAttachVoucherMutation } from '../../services/documents';
import { Button, Card, ListRow, RowGroup, Section, Text } from '../common';
import { DocumentPickerSheet } from '../documents/DocumentPickerSheet';
import { FileThumbnail } from '../files/FileThumbnail';

export function VouchersSection({ entry }: { entry: JournalEntry }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const canAttach = usePermission('books.write');
  const picker = useDisclosure();
  const [attachVoucher, { isLoading: isAttaching }] = useAttachVoucherMutation();
  const { id: entryId, vouchers, rows } = entry;
  // The linked invoice or original entry is the evidence for these.
  const isEvidencedBySource = rows[0].invoiceId !== null || rows[0].reversesRowId !== null;
  if (isEvidencedBySource && vouchers.length === 0) return null;

  const attachButton = (
    <Button
      label={t('books.vouchers.attach')}
      variant="link"
      icon={Paperclip}
      isCompact
      isBusy={isAttaching}
      requiresServer
      onPress={picker.open}
    />
  );
  return (
    <Section title={t('books.vouchers.title')} action={canAttach && attachButton}>
      {vouchers.length === 0 ? (
        <Card>
          <Text color="secondary">{t('books.vouchers.none')}</Text>
        </Card>
      ) : (
        <RowGroup>
          {vouchers.map(({ documentId, fileId, fileName }) => (
            <ListRow
              key={documentId}
              title={fileName}
              leading={<FileThumbnail fileId={fileId} />}
              onPress={() => navigation.push('DocumentDetail', { documentId })}
            />
          ))}
        </RowGroup>
      )}
      {picker.isOpen && (
        <DocumentPickerSheet
          onSelect={({ id }) => void attachVoucher({ id, entryId })}
          onClose={picker.close}
        />
      )}
    </Section>
  );
}
