import type { BankLine } from '@treuva/domain/bank/line';
import { HOME_CURRENCY } from '@treuva/domain/money';
import Archive from 'lucide-react-native/icons/archive';
import BookOpen from 'lucide-react-native/icons/book-open';
import FileText from 'lucide-react-native/icons/file-text';
import Receipt from 'lucide-react-native/icons/receipt-text';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { LinkRow, RowGroup, Section } from '../common';
import { InvoicePickerSheet } from '../invoices/InvoicePickerSheet';
import { AccountPostingSheet } from './AccountPostingSheet';
import { LockedPeriodNotice } from './LockedPeriodNotice';
import { NewExpenseSheet } from './NewExpenseSheet';
import { SuggestionsSection } from './SuggestionsSection';
import { useLastExpense } from './useLastExpense';
import { useLineResolution } from './useLineResolution';

const SHEET_ICONS = { assign: FileText, expense: Receipt, account: BookOpen };
type SheetName = keyof typeof SHEET_ICONS;

const SHEETS_BY_DIRECTION = {
  credit: ['assign', 'account'],
  debit: ['expense', 'account'],
} as const;

export function ReviewActions({ line }: { line: BankLine }) {
  const { t } = useTranslation();
  const [openSheet, setOpenSheet] = useState<SheetName | null>(null);
  const { assignToInvoice, setAside, finishReview } = useLineResolution(line);
  const { lastExpense, isLoading } = useLastExpense(
    line.direction === 'debit' ? line.counterparty : null,
  );
  const isBookable = line.currency === HOME_CURRENCY;
  const sheetNames = isBookable ? SHEETS_BY_DIRECTION[line.direction] : [];
  const closeSheet = () => setOpenSheet(null);
  const sheetProps = { line, onResolve: finishReview, onClose: closeSheet };

  return (
    <>
      {isBookable && <LockedPeriodNotice line={line} />}
      {isBookable && <SuggestionsSection line={line} />}
      <Section title={t('bank.actions.title')}>
        <RowGroup>
          {sheetNames.map(name => (
            <LinkRow
              key={name}
              label={t(`bank.actions.${name}`)}
              icon={SHEET_ICONS[name]}
              onPress={() => setOpenSheet(name)}
              requiresServer
            />
          ))}
          <LinkRow
            label={t('bank.actions.setAside')}
            description={t('bank.actions.setAsideHint')}
            icon={Archive}
            onPress={setAside}
            requiresServer
          />
        </RowGroup>
      </Section>
      {openSheet === 'assign' && (
        <InvoicePickerSheet
          title={t('bank.actions.assign')}
          status="open"
          onSelect={invoice => void assignToInvoice(invoice)}
          onClose={closeSheet}
        />
      )}
      {/* The form reads its default values once, so it waits for the lookup. */}
      {openSheet === 'expense' && !isLoading && (
        <NewExpenseSheet {...sheetProps} lastExpense={lastExpense} />
      )}
      {openSheet === 'account' && <AccountPostingSheet {...sheetProps} />}
    </>
  );
}
