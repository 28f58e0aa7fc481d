import { Decimal, ZERO } from '../money';
import { parseBillingInformation } from './billingInformation';
import { isOwnIban } from './findIdentifiers';
import { toLabel } from './lineKinds';
import { parseQrBill } from './parseQrBill';
import type { OwnCompany, ReceiptValues } from './suggestion';

export interface QrValues extends ReceiptValues {
  /** True if the company is the creditor, so that the document has no supplier. */
  isOwnBill: boolean;
  hasSeveralAmounts: boolean;
}

/** Of several QR-bills, such as one per instalment and one for the whole, uses the largest. */
export function readQrValues(payloads: string[], company: OwnCompany): QrValues | null {
  const bills = payloads
    .flatMap(payload => parseQrBill(payload) ?? [])
    .sort((first, second) => new Decimal(second.amount ?? ZERO).comparedTo(first.amount ?? ZERO));
  const [bill] = bills;
  if (!bill) return null;

  return {
    ...parseBillingInformation(bill.billingInformation, bill.amount),
    supplier: bill.creditorName || null,
    total: bill.amount,
    currency: bill.currency,
    iban: bill.iban,
    reference: bill.reference,
    isOwnBill:
      isOwnIban(bill.iban, company) || toLabel(bill.creditorName) === toLabel(company.legalName),
    hasSeveralAmounts: bills.filter(({ amount }) => amount !== null).length > 1,
  };
}
