import type { JournalRow } from '@treuva/domain/books/journal';
import type { VatFiling } from '@treuva/domain/contract/vat';
import type { CalendarDate } from '@treuva/domain/dates';
import type { VatRow } from '@treuva/domain/vat/classifyRow';
import type { ZeroRateReason } from '@treuva/domain/vat/figures';
import type { GeneratedAlways } from 'kysely';

interface VatFilingsTable extends Omit<VatFiling, 'from' | 'to'> {
  companyId: string;
  sequence: GeneratedAlways<number>;
  periodFrom: CalendarDate;
  periodTo: CalendarDate;
}

export interface VatTables {
  vatFilings: VatFilingsTable;
  /**
   * `saleId` is a row's `invoiceId`, or else its `sourceId`, so that later fees, write-offs and
   * corrections have the reason of the original sale.
   */
  zeroRateReasons: { companyId: string; saleId: string; reason: ZeroRateReason };
  /** A view of the journal with the columns that classifyRow() needs. */
  vatRows: JournalRow & VatRow & { saleId: string };
}
