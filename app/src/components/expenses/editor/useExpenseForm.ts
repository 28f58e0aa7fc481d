import type { Company } from '@treuva/domain/contract/company';
import { expenseSchema } from '@treuva/domain/contract/expenses';
import type { Document } from '@treuva/domain/documents/document';
import type { Expense } from '@treuva/domain/expenses/expense';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useToday } from '../../../hooks/useToday';
import { usePolledDocument } from '../../documents/usePolledDocument';
import { useSchemaForm } from '../../form';
import { applyDocument, createEmptyValues, toFormValues } from './expenseForm';
import { useReadingWarnings } from './useReadingWarnings';

export interface ExpenseSource {
  company: Company;
  /** A proposal to edit, or another expense whose values start a new one. */
  expense?: Expense;
  /** The receipt that the form starts from. */
  initialDocument?: Document;
}

/** A reading that finishes while the form is open fills it only on request, so no input is lost. */
export function useExpenseForm({ company, expense, initialDocument }: ExpenseSource) {
  const today = useToday();
  const baseValues = expense ? toFormValues(expense, today) : createEmptyValues(company, today);
  const form = useSchemaForm(
    expenseSchema,
    initialDocument ? applyDocument(baseValues, initialDocument, today) : baseValues,
  );
  const documentId = useWatch({ control: form.control, name: 'documentId' });
  const { currentData: document } = usePolledDocument(documentId);
  const [appliedDocument, setAppliedDocument] = useState(initialDocument);
  const appliedSuggestion = appliedDocument?.id === documentId ? appliedDocument.suggestion : null;
  const warnings = useReadingWarnings(form, appliedSuggestion);

  function applyReading() {
    if (!document) return;
    form.reset(applyDocument(form.getValues(), document, today));
    setAppliedDocument(document);
  }

  return {
    form,
    warnings,
    document,
    isReadingApplied: appliedSuggestion !== null,
    // applyReading() resets the form's own dirty state.
    isDirty: form.formState.isDirty || appliedDocument?.id !== initialDocument?.id,
    applyReading,
    setDocumentId: (id: string | null) => form.setValue('documentId', id, { shouldDirty: true }),
  };
}
