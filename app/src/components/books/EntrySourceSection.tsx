import { getEntryLabel } from '@treuva/domain/books/descriptions';
import type { JournalListRow } from '@treuva/domain/contract/books';
import FileText from 'lucide-react-native/icons/file-text';
import Landmark from 'lucide-react-native/icons/landmark';
import Percent from 'lucide-react-native/icons/percent';
import Receipt from 'lucide-react-native/icons/receipt-text';
import Undo from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../i18n/i18n';
import { useAppNavigation } from '../../navigation/routes';
import { LinkRow, RowGroup, Section, type MenuAction } from '../common';

/** Links to the records that caused an entry. A first manual entry has none. */
export function EntrySourceSection({ row }: { row: JournalListRow }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useAppNavigation();
  const { invoiceId, correctsEntryId, sourceType, sourceId } = row;
  const candidates: (MenuAction | false)[] = [
    correctsEntryId !== null && {
      label: t('books.entry.original'),
      icon: Undo,
      onPress: () => navigation.push('JournalEntry', { entryId: correctsEntryId }),
    },
    invoiceId !== null && {
      label: `${getEntryLabel('invoice', language)} ${row.invoiceNumber}`,
      description: row.contactName ?? undefined,
      icon: FileText,
      onPress: () => navigation.push('InvoiceDetail', { invoiceId }),
    },
    sourceType === 'expense' && {
      label: getEntryLabel(sourceType, language),
      icon: Receipt,
      onPress: () => navigation.push('ExpenseDetail', { expenseId: sourceId }),
    },
    sourceType === 'bank' && {
      label: getEntryLabel(sourceType, language),
      icon: Landmark,
      onPress: () => navigation.push('BankLine', { lineId: sourceId }),
    },
    sourceType === 'vat' && {
      label: getEntryLabel(sourceType, language),
      icon: Percent,
      onPress: () => navigation.push('Vat'),
    },
  ];
  const links = candidates.filter(link => link !== false);
  if (links.length === 0) return null;
  return (
    <Section title={t('books.source')}>
      <RowGroup>
        {links.map(link => (
          <LinkRow key={link.label} {...link} />
        ))}
      </RowGroup>
    </Section>
  );
}
