import { isAddressComplete, type Address } from '../address';
import type { InvoiceSnapshot } from '../invoices/snapshot';
import { isGreaterThan, isPositive, MAX_AMOUNT, type Money } from '../money';
import { isQrIban, isSwissIban } from '../swiss/iban';
import { isCreditorReference, isQrReference } from '../swiss/reference';
import { countUtf8Bytes } from '../textLength';
import { formatBillingInformation, type BilledInvoice } from './billingInformation';
import { toQrBillText } from './characterSet';

export interface QrBillParty {
  name: string;
  address: Required<Address>;
}

/** The data of a payment slip in CHF, within the standard's lengths and character set. */
export interface QrBill {
  iban: string;
  creditor: QrBillParty;
  /** Null leaves the payer box blank. */
  debtor: QrBillParty | null;
  amount: Money;
  reference: string | null;
  message: string;
  billingInformation: string | null;
}

interface QrBillRequest extends Pick<InvoiceSnapshot, 'supplier' | 'customer'> {
  invoice: BilledInvoice & { reference: string | null };
  amount: Money;
  message: string;
}

/** The message and the billing information share this length. */
const MAX_INFORMATION_LENGTH = 140;

/** The QR code holds 997 bytes, of which the fields other than free text take up to 115. */
const MAX_TEXT_BYTES = 997 - 115;

/** Stands for a mandatory creditor field of which no character is permitted. */
const PLACEHOLDER = '.';

function toParty({ name, address }: InvoiceSnapshot['customer']): QrBillParty {
  return {
    name: toQrBillText(name, 70),
    address: {
      street: toQrBillText(address.street, 70),
      buildingNumber: toQrBillText(address.buildingNumber ?? '', 16),
      zip: toQrBillText(address.zip, 16),
      city: toQrBillText(address.city, 35),
      country: address.country,
    },
  };
}

function toCreditor(supplier: InvoiceSnapshot['supplier']): QrBillParty {
  const { name, address } = toParty(supplier);
  return {
    name: name || PLACEHOLDER,
    address: { ...address, zip: address.zip || PLACEHOLDER, city: address.city || PLACEHOLDER },
  };
}

function toDebtor(customer: InvoiceSnapshot['customer']): QrBillParty | null {
  const debtor = toParty(customer);
  return debtor.name && isAddressComplete(debtor.address) ? debtor : null;
}

/** A QR-IBAN demands a QR reference. An ordinary IBAN takes a creditor reference or none. */
function acceptsReference(iban: string, reference: string | null): boolean {
  if (isQrIban(iban)) return reference !== null && isQrReference(reference);
  return isSwissIban(iban) && (reference === null || isCreditorReference(reference));
}

/** The limits per field count characters, so accented letters can still overflow the code. */
function fitsQrCode({ creditor, debtor, message, billingInformation }: QrBill): boolean {
  const partyTexts = [creditor, debtor]
    .filter(party => party !== null)
    .flatMap(({ name, address }) => [
      name,
      address.street,
      address.buildingNumber,
      address.zip,
      address.city,
    ]);
  return countUtf8Bytes([...partyTexts, message, billingInformation].join('')) <= MAX_TEXT_BYTES;
}

/** Returns null if the amount, account, reference or creditor would make a bank reject the slip. */
export function createQrBill(request: QrBillRequest): QrBill | null {
  const { supplier, customer, invoice, amount } = request;
  if (!isPositive(amount) || isGreaterThan(amount, MAX_AMOUNT)) return null;
  if (!supplier.iban || !acceptsReference(supplier.iban, invoice.reference)) return null;
  if (!isAddressComplete(supplier.address)) return null;

  const message = toQrBillText(request.message, MAX_INFORMATION_LENGTH);
  const billingInformation = formatBillingInformation(
    { ...invoice, number: toQrBillText(invoice.number, MAX_INFORMATION_LENGTH) },
    supplier.vatNumber,
    amount,
  );
  const fitsBoth = message.length + billingInformation.length <= MAX_INFORMATION_LENGTH;
  const bill = {
    iban: supplier.iban,
    creditor: toCreditor(supplier),
    debtor: toDebtor(customer),
    amount,
    reference: invoice.reference,
    message,
    billingInformation: fitsBoth ? billingInformation : null,
  };
  return fitsQrCode(bill) ? bill : { ...bill, debtor: null };
}
