import type { InvoiceFilter } from '@treuva/domain/contract/invoices';
import { normalizeSearchText, parseSearchTerms } from '@treuva/domain/searchText';
import { sql, type RawBuilder } from 'kysely';
import type { CompanyContext } from '../context';
import { escapeLikePattern } from '../db/likePattern';

type Condition = RawBuilder<boolean>;

// Constants are SQL literals, because a prepared statement's parameter matches no partial index.
export const IS_DRAFT: Condition = sql`invoices.status = 'draft'`;
export const IS_OPEN: Condition = sql`invoices.open_amount > 0`;

/**
 * Matches the open invoices that meet `dueDateCondition`. The range of their issue dates lets the
 * index scan skip the other open invoices.
 */
export function matchDueDate(
  { companyId }: CompanyContext,
  dueDateCondition: Condition,
): Condition {
  const groups = sql`invoice_groups where company_id = ${companyId} and invoice_count > 0 and ${dueDateCondition}`;
  return sql`${IS_OPEN} and ${dueDateCondition}
    and sort_date between (select min(issue_date) from ${groups}) and (select max(issue_date) from ${groups})`;
}

function selectInvoiceIdsWithFailedDelivery({ companyId }: CompanyContext) {
  return sql<string>`select distinct invoice_id from deliveries where company_id = ${companyId} and status = 'failed'`;
}

/** A part-paid invoice that is past due matches both `partially_paid` and `overdue`. */
export function matchFilter(context: CompanyContext, filter: InvoiceFilter): Condition {
  switch (filter) {
    case 'open':
      return IS_OPEN;
    case 'overdue':
      return matchDueDate(context, sql`due_date < ${context.today}`);
    case 'sent':
      return sql`${matchDueDate(context, sql`due_date >= ${context.today}`)} and paid_amount = 0`;
    case 'partially_paid':
      return sql`${IS_OPEN} and paid_amount > 0`;
    case 'ready_to_send':
      return sql`${IS_DRAFT} and ready_to_send`;
    case 'delivery_failed':
      return sql`id = any(array(${selectInvoiceIdsWithFailedDelivery(context)}))`;
    default:
      return sql`status = ${sql.lit(filter)}`;
  }
}

export function matchItem({ companyId }: CompanyContext, itemId: string): Condition {
  return sql`id in (select invoice_id from invoice_lines where company_id = ${companyId} and item_id = ${itemId})`;
}

export function buildInvoiceSearchText(number: string, customerName: string): string {
  return normalizeSearchText(`${number} ${customerName}`);
}

/** One or two letters must start a word: inside one they form no trigram for the index. */
function matchTerm(column: string, term: string): Condition {
  const matchLike = (pattern: string): Condition => sql`${sql.ref(column)} like ${pattern}`;
  return /^\p{L}{1,2}$/u.test(term)
    ? sql`(${matchLike(`${term}%`)} or ${matchLike(`% ${term}%`)})`
    : matchLike(`%${escapeLikePattern(term)}%`);
}

/** Every word of `query` must occur in the number or the customer's name. */
export function matchSearch(query: string): Condition {
  const terms = parseSearchTerms(query);
  if (terms.length === 0) return sql`false`;
  const matchWords = (column: string) =>
    sql.join(
      terms.map(term => matchTerm(column, term)),
      sql` and `,
    );
  return sql`(${matchWords('invoices.searchText')} or (
    status in ('draft', 'cancelled') and number is null and (
      select ${matchWords('contacts.sortName')} from contacts
      where contacts.id = invoices.contact_id and contacts.company_id = invoices.company_id
    )
  ))`;
}
