import { completeAddress, formatAddressLines, type Address } from '../address';
import { formatPersonName } from '../contacts/contactValues';
import type { ContactValues } from '../contract/contacts';
import { normalizeSearchText } from '../searchText';

function areCompatible(first = '', second = ''): boolean {
  return !first || !second || normalizeSearchText(first) === normalizeSearchText(second);
}

function formatStreetLine({ street, buildingNumber = '' }: Address): string {
  return `${street} ${buildingNumber}`.trim();
}

/** Fills the empty parts, unless the two addresses contradict each other. */
function mergeAddress(target: Address, source: Address): Address {
  if (formatAddressLines(source).length === 0) return target;
  if (formatAddressLines(target).length === 0) return source;
  const hasSameStreetName = areCompatible(target.street, source.street);
  const isSameAddress =
    (hasSameStreetName || areCompatible(formatStreetLine(target), formatStreetLine(source))) &&
    areCompatible(target.buildingNumber, source.buildingNumber) &&
    areCompatible(target.zip, source.zip) &&
    areCompatible(target.city, source.city) &&
    target.country === source.country;
  if (!isSameAddress) return target;
  return completeAddress({
    street: target.street || source.street,
    // Otherwise the target's street already ends in the number.
    buildingNumber: target.buildingNumber ?? (hasSameStreetName ? source.buildingNumber : null),
    zip: target.zip || source.zip,
    city: target.city || source.city,
    country: target.country,
  });
}

/** Fills the empty fields of `target` from `source`, and never overwrites a value. */
export function mergeContact(target: ContactValues, source: ContactValues): ContactValues {
  const takesPersonName =
    !formatPersonName(target) &&
    (target.kind === 'company' || areCompatible(target.name, formatPersonName(source)));
  const { firstName, lastName } = takesPersonName ? source : target;
  return {
    ...target,
    firstName,
    lastName,
    uid: target.uid ?? source.uid,
    email: target.email ?? source.email,
    phone: target.phone ?? source.phone,
    iban: target.iban ?? source.iban,
    address: mergeAddress(target.address, source.address),
  };
}
