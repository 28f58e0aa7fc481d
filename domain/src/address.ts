/** Parts that are not known are empty strings. */
export interface Address {
  street: string;
  buildingNumber?: string;
  zip: string;
  city: string;
  /** ISO 3166-1 alpha-2. */
  country: string;
}

export type PartialAddress = { [Part in keyof Address]?: string | null };

export const HOME_COUNTRY = 'CH';

export function completeAddress(address?: PartialAddress | null): Address {
  return {
    street: address?.street ?? '',
    ...(address?.buildingNumber ? { buildingNumber: address.buildingNumber } : {}),
    zip: address?.zip ?? '',
    city: address?.city ?? '',
    country: address?.country ?? HOME_COUNTRY,
  };
}

/** A QR-bill needs postcode, town and country; the street is optional. */
export function isAddressComplete(address: Address): boolean {
  return Boolean(address.zip && address.city && address.country);
}

/** Returns the non-empty postal lines. A foreign postcode is prefixed with its country code. */
export function formatAddressLines(address: Address): string[] {
  const isForeign = address.country !== HOME_COUNTRY;
  const zip = isForeign && address.zip ? `${address.country}-${address.zip}` : address.zip;
  return [`${address.street} ${address.buildingNumber ?? ''}`, `${zip} ${address.city}`]
    .map(line => line.trim())
    .filter(Boolean);
}
