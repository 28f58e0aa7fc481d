import { formatAddressLines, HOME_COUNTRY, type Address } from '@treuva/domain/address';
import type { InvoiceSnapshot } from '@treuva/domain/invoices/snapshot';
import type { Language } from '@treuva/domain/languages';
import { formatVatNumber } from '@treuva/domain/swiss/uid';

/** A letter across a border names the country on its own line, not before the postcode. */
function formatPostalLines(address: Address, otherAddress: Address, language: Language): string[] {
  const lines = formatAddressLines({ ...address, country: HOME_COUNTRY });
  if (address.country === otherAddress.country) return lines;
  const countryName = new Intl.DisplayNames(language, { type: 'region' }).of(address.country);
  return [...lines, countryName ?? address.country];
}

export function composeParties({ language, supplier, customer }: InvoiceSnapshot) {
  const identifier = supplier.vatNumber
    ? formatVatNumber(supplier.vatNumber, language)
    : supplier.uid;
  return {
    language,
    senderName: supplier.name,
    senderLines: [
      ...formatPostalLines(supplier.address, customer.address, language),
      supplier.email,
      identifier,
    ].filter(line => line !== null),
    recipientLines: [
      customer.name,
      ...formatPostalLines(customer.address, supplier.address, language),
    ],
  };
}
