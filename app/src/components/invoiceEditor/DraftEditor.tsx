import type { Company } from '@treuva/domain/contract/company';
import { useTranslation } from 'react-i18next';
import { getCurrentValues, type LocalDraft } from '../../store/draftQueue/localDraft';
import { translateDraftFailure } from '../../store/draftQueue/translateDraftFailure';
import { Card, EditorScreen, Notice } from '../common';
import { TotalRows } from '../invoices/TotalRows';
import { CustomerCard } from './CustomerCard';
import { DetailsSection } from './DetailsSection';
import { EditorFooter } from './EditorFooter';
import { LinesSection } from './lines/LinesSection';
import { useCancelGuard } from './useCancelGuard';
import { useDetailsForm } from './useDetailsForm';
import { useDraftTotals } from './useDraftTotals';
import { useEditorActions } from './useEditorActions';

export function DraftEditor({ draft, company }: { draft: LocalDraft; company: Company }) {
  const { t } = useTranslation();
  const values = getCurrentValues(draft);
  const form = useDetailsForm(draft);
  const actions = useEditorActions(draft, form);
  const { totals, isVatRegistered } = useDraftTotals(company, values);
  useCancelGuard(draft);

  return (
    <EditorScreen
      title={t('invoiceEditor.title')}
      saveLabel={t('invoiceEditor.saveDraft')}
      worksOffline
      onSave={actions.saveAndLeave}
      footer={<EditorFooter totals={totals} actions={actions} />}
    >
      {draft.failure && (
        <Notice
          tone="danger"
          title={t('invoiceEditor.queue.blocked')}
          message={translateDraftFailure(draft.failure)}
        />
      )}
      {draft.isConflictCopy && (
        <Notice tone="attention" message={t('invoiceEditor.queue.conflict')} />
      )}
      <CustomerCard localId={draft.localId} contact={values.contact} />
      <LinesSection localId={draft.localId} lines={values.lines} showsVat={isVatRegistered} />
      {values.lines.length > 0 && (
        <Card>
          <TotalRows totals={totals} />
        </Card>
      )}
      <DetailsSection control={form.control} lockDate={company.lockDate} />
    </EditorScreen>
  );
}
