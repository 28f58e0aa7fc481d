import type { VoucherEntry } from '@treuva/domain/documents/document';
import BookOpen from 'lucide-react-native/icons/book-open';
import { useTranslation } from 'react-i18next';
import { usePermission } from '../../../hooks/usePermission';
import { useAppNavigation } from '../../../navigation/routes';
import { useDetachVoucherMutation } from '../../../services/documents';
import { useConfirm } from '../../common';
import { LinkedRecordRow } from './LinkedRecordRow';

export function VoucherRow({ documentId, entryId, date }: VoucherEntry & { documentId: string }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const confirm = useConfirm();
  const canDetach = usePermission('books.write');
  const [detachVoucher] = useDetachVoucherMutation();

  async function confirmAndDetach() {
    const isConfirmed = await confirm({
      title: t('documents.voucher.detachTitle'),
      message: t('documents.voucher.detachMessage'),
      confirmLabel: t('documents.voucher.detach'),
      isDestructive: true,
    });
    if (isConfirmed) await detachVoucher({ id: documentId, entryId });
  }

  return (
    <LinkedRecordRow
      icon={BookOpen}
      title={t('documents.voucher.entry', { date })}
      subtitle={t('documents.voucher.label')}
      onPress={() => navigation.navigate('JournalEntry', { entryId })}
      onUnlink={canDetach ? confirmAndDetach : undefined}
    />
  );
}
