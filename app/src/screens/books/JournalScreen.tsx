import { getEntryLabel } from '@treuva/domain/books/descriptions';
import { SOURCE_TYPES, type SourceType } from '@treuva/domain/books/postings';
import { JOURNAL_FORMATS } from '@treuva/domain/contract/reports';
import type { DateRange } from '@treuva/domain/dates';
import BookOpen from 'lucide-react-native/icons/book-open';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EntryCard } from '../../components/books/EntryCard';
import { NewEntryButton } from '../../components/books/NewEntryButton';
import { PeriodPicker } from '../../components/books/PeriodPicker';
import { useAccountOptions } from '../../components/books/useAccountName';
import { useJournalEntries } from '../../components/books/useJournalEntries';
import {
  EmptyState,
  FilterBar,
  NoResults,
  PagedList,
  Screen,
  SelectChip,
} from '../../components/common';
import { useIsVatRegistered } from '../../components/company/useIsVatRegistered';
import { ExportMenu } from '../../components/reports/ExportMenu';
import { useReportLabel } from '../../components/reports/useReportLabel';
import { useShareDownload } from '../../hooks/useShareDownload';
import { useLanguage } from '../../i18n/i18n';
import { useExportJournalMutation } from '../../services/reports';

export function JournalScreen() {
  const { t } = useTranslation();
  const language = useLanguage();
  const getLabel = useReportLabel();
  const [period, setPeriod] = useState<DateRange>();
  const [sourceType, setSourceType] = useState<SourceType>();
  const [account, setAccount] = useState<string>();
  const query = useJournalEntries({ ...period, sourceType, account });
  const [exportJournal] = useExportJournalMutation();
  const shareJournal = useShareDownload(exportJournal);
  const accountOptions = useAccountOptions();
  const isVatRegistered = useIsVatRegistered();
  const sourceTypes = SOURCE_TYPES.filter(type => isVatRegistered || type !== 'vat');
  const sourceOptions = sourceTypes.map(value => ({
    value,
    label: getEntryLabel(value, language),
  }));

  const filters = (
    <FilterBar>
      <PeriodPicker value={period} onChange={setPeriod} onClear={() => setPeriod(undefined)} />
      <SelectChip
        label={t('books.source')}
        options={sourceOptions}
        value={sourceType}
        onChange={setSourceType}
      />
      <SelectChip
        label={t('books.account')}
        options={accountOptions}
        value={account}
        onChange={setAccount}
      />
    </FilterBar>
  );
  const emptyJournal = (
    <EmptyState
      icon={BookOpen}
      title={t('books.journal.emptyTitle')}
      message={t('books.journal.emptyMessage')}
    >
      <NewEntryButton />
    </EmptyState>
  );
  const actions = (
    <>
      <ExportMenu
        formats={JOURNAL_FORMATS}
        label={period ? t('books.journal.exportPeriod') : t('books.journal.exportAll')}
        onExport={options => shareJournal({ ...options, ...period })}
      />
      <NewEntryButton isIconOnly />
    </>
  );
  return (
    <Screen title={getLabel('journal')} layout="list" toolbar={filters} actions={actions}>
      <PagedList
        query={query}
        hasTallRows
        renderItem={entry => <EntryCard entry={entry} />}
        emptyState={period || sourceType || account ? <NoResults /> : emptyJournal}
      />
    </Screen>
  );
}
