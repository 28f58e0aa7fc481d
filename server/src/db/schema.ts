import type { ActivityTables } from '../activity/tables';
import type { AuthTables } from '../auth/tables';
import type { BankTables } from '../bank/tables';
import type { BookTables } from '../books/tables';
import type { CompanyTables } from '../company/tables';
import type { ContactTables } from '../contacts/tables';
import type { DeliveryTables } from '../deliveries/tables';
import type { DocumentTables } from '../documents/tables';
import type { ExpenseTables } from '../expenses/tables';
import type { FileTables } from '../files/tables';
import type { HttpTables } from '../http/tables';
import type { InvoiceTables } from '../invoices/tables';
import type { ItemTables } from '../items/tables';
import type { NoteTables } from '../notes/tables';
import type { PaymentTables } from '../payments/tables';
import type { RegisterTables } from '../register/tables';
import type { ReminderTables } from '../reminders/tables';
import type { TeamTables } from '../team/tables';
import type { VatTables } from '../vat/tables';

/** Names are camelCase here and snake_case in PostgreSQL, including in raw SQL. */
export interface Database
  extends
    ActivityTables,
    AuthTables,
    BankTables,
    BookTables,
    CompanyTables,
    ContactTables,
    DeliveryTables,
    DocumentTables,
    ExpenseTables,
    FileTables,
    HttpTables,
    InvoiceTables,
    ItemTables,
    NoteTables,
    PaymentTables,
    RegisterTables,
    ReminderTables,
    TeamTables,
    VatTables {}
