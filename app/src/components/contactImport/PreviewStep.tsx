import { needsReview, summarizeImport } from '@treuva/domain/contactImport/summary';
import {
  DUPLICATE_POLICIES,
  type DuplicatePolicy,
  type ImportRow,
  type ImportSummary,
} from '@treuva/domain/contract/contactImport';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../i18n/i18n';
import { useImportContactsMutation } from '../../services/contactImport';
import { Card, FilterBar, FilterChip, Notice, SegmentedControl } from '../common';
import { Field } from '../form';
import type { PreviewedFile } from './FileStep';
import { ImportRowList } from './ImportRowList';
import { ImportStepFrame } from './ImportStepFrame';

interface PreviewStepProps extends PreviewedFile {
  onImported: (summary: ImportSummary) => void;
  onBack: () => void;
}

const ROW_FILTERS = [
  { labelKey: 'common.all', matches: () => true },
  { labelKey: 'contactImport.filters.toCheck', matches: needsReview },
  { labelKey: 'contactImport.filters.duplicates', matches: (row: ImportRow) => row.duplicate },
  { labelKey: 'contactImport.filters.new', matches: (row: ImportRow) => !row.reason },
] as const;

export function PreviewStep({ file, preview, onImported, onBack }: PreviewStepProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const [importContacts] = useImportContactsMutation();
  const [policy, setPolicy] = useState<DuplicatePolicy>('skip');
  const [selectedFilter, setSelectedFilter] = useState<(typeof ROW_FILTERS)[number]>(
    ROW_FILTERS[0],
  );
  const { rows, mapping, format } = preview;
  const { imported: importedCount, failed: failedCount } = summarizeImport(rows, policy);
  const filterCounts = ROW_FILTERS.map(filter => ({
    filter,
    count: rows.filter(filter.matches).length,
  })).filter(({ count }) => count > 0);

  async function confirmImport() {
    const { data } = await importContacts({
      file,
      input: { mapping, onDuplicate: policy, language },
    });
    if (data) onImported(data);
  }

  const policyLabel = t('contactImport.filters.duplicates');
  const policyOptions = DUPLICATE_POLICIES.map(value => ({
    value,
    label: t(`contactImport.policies.${value}.label`),
  }));
  const header = (
    <>
      {rows.some(row => row.duplicate) && (
        <Card>
          <Field label={policyLabel} hint={t(`contactImport.policies.${policy}.hint`)}>
            <SegmentedControl
              label={policyLabel}
              options={policyOptions}
              value={policy}
              onChange={setPolicy}
            />
          </Field>
        </Card>
      )}
      {failedCount > 0 && (
        <Notice tone="attention" message={t('contactImport.failedRows', { count: failedCount })} />
      )}
      <FilterBar>
        {filterCounts.map(({ filter, count }) => (
          <FilterChip
            key={filter.labelKey}
            label={t(filter.labelKey)}
            count={count}
            isSelected={filter === selectedFilter}
            onPress={() => setSelectedFilter(filter)}
          />
        ))}
      </FilterBar>
    </>
  );
  const button = {
    label: t('contactImport.confirm', { count: importedCount }),
    disabled: importedCount === 0,
    onPress: confirmImport,
  };
  return (
    <ImportStepFrame step="preview" layout="list" button={button} onBack={onBack}>
      <ImportRowList rows={rows.filter(selectedFilter.matches)} format={format} header={header} />
    </ImportStepFrame>
  );
}
