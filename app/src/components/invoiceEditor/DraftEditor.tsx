import type { Company } from '@treuva/domain/contract/company';
import { useTranslation } from 'react-i18next';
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
import type { OpenDraft } from './useOpenDraft';

export function DraftEditor({ draft, company }: { draft: OpenDraft; company: Company }) {
  const { t } = useTranslation();
  const { localId, contact, lines } = draft;
  const form = useDetailsForm(localId);
  const actions = useEditorActions(draft, form);
  const { totals, isVatRegistered } = useDraftTotals(company, draft);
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
      <CustomerCard localId={localId} contact={contact} />
      <LinesSection localId={localId} lines={lines} showsVat={isVatRegistered} />
      {totals.subtotal !== totals.total && (
        <Card>
          <TotalRows totals={totals} />
        </Card>
      )}
      <DetailsSection control={form.control} lockDate={company.lockDate} />
    </EditorScreen>
  );
}
