import type { DuplicatePolicy, ImportRow, ImportSummary } from '../contract/contactImport';

type RowOutcome = 'created' | 'merged' | 'skipped' | 'failed';

export function getRowOutcome(row: ImportRow, onDuplicate: DuplicatePolicy): RowOutcome {
  if (!row.reason) return 'created';
  if (row.duplicate) return onDuplicate === 'merge' ? 'merged' : 'skipped';
  return row.reason === 'missing_name' ? 'skipped' : 'failed';
}

export function needsReview(row: ImportRow): boolean {
  return !row.duplicate && Boolean(row.reason || row.similarName || row.invalidValues.length);
}

export function summarizeImport(rows: ImportRow[], onDuplicate: DuplicatePolicy): ImportSummary {
  const selectRows = (...outcomes: RowOutcome[]) =>
    rows.filter(row => outcomes.includes(getRowOutcome(row, onDuplicate)));
  const importedRows = selectRows('created', 'merged');
  return {
    imported: importedRows.length,
    merged: selectRows('merged').length,
    skipped: selectRows('skipped').length,
    failed: selectRows('failed').length,
    problems: selectRows('skipped', 'failed'),
    warnings: importedRows.filter(row => row.invalidValues.length > 0),
  };
}
