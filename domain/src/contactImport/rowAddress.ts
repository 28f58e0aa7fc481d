import type { PartialAddress } from '../address';
import type { ImportField } from '../contract/contactImport';
import { getText, type MappedCell } from './mappedCells';

/** Returns the ISO code for a country's name or code. */
export type CountryLookup = (text: string) => string | undefined;

const LOCATING_FIELDS: ImportField[] = ['street', 'zip', 'city'];
const LOCALITY_PATTERN = /^((?:[A-Z]{1,2}-)?\d{4,5})\s+(\D.*)$/;
const ADDRESS_WITH_LOCALITY_PATTERN =
  /^([^]*)[,\n]\s*((?:[A-Z]{1,2}-)?\d{4,5})\s+([^\d,\n][^,\n]*)(?:[,\n]\s*(.+))?$/;
const PREFIXED_ZIP_PATTERN = /^([A-Z]{1,2})[- ](\d{4,5})$/i;
/** A spreadsheet's number format turns 8001 into 8’001 or 8001.00. */
const FORMATTED_ZIP_PATTERN = /^(\d{1,2})[\s'’.,]?(\d{3})(?:[.,]00?)?$/;
const NUMBERED_STREET_PATTERN = /^([^,]*[^\d\s,]),?\s+(\d{1,4} ?[a-z]?(?:[-/]\d{1,4}[a-z]?)?)$/i;
const POST_BOX_PATTERN = /postfach|postale|\bbox\b|^c\.?p\b/i;

function listTexts(cells: MappedCell[], field: ImportField): string[] {
  return cells.filter(cell => cell.field === field).map(({ text }) => text);
}

/** The postcode and town can share a cell, or end the street's cell. */
function readParts(cells: MappedCell[]) {
  const street = listTexts(cells, 'street').join('\n');
  const [zip, city, country] = [
    getText(cells, 'zip'),
    getText(cells, 'city'),
    getText(cells, 'country'),
  ];
  const locality = !zip && LOCALITY_PATTERN.exec(city ?? '');
  if (locality) return { street, zip: locality[1], city: locality[2], country };
  const address = !zip && !city && ADDRESS_WITH_LOCALITY_PATTERN.exec(street);
  if (!address) return { street, zip, city, country };
  return {
    street: address[1] ?? '',
    zip: address[2],
    city: address[3],
    country: country ?? address[4],
  };
}

function joinLines(texts: string[]): string {
  return texts
    .flatMap(text => text.split('\n'))
    .map(line => line.trim().replace(/,$/, ''))
    .filter(Boolean)
    .join(', ');
}

/** Splits off the building number only from a single line that ends in one. */
function readStreet(streetText: string, cells: MappedCell[]): PartialAddress {
  const buildingNumber = getText(cells, 'buildingNumber');
  const supplements = listTexts(cells, 'addressSupplement');
  if (supplements.length > 0) {
    return { street: joinLines([`${streetText} ${buildingNumber ?? ''}`, ...supplements]) };
  }
  const street = joinLines([streetText]);
  const match =
    !buildingNumber && !POST_BOX_PATTERN.test(street) && NUMBERED_STREET_PATTERN.exec(street);
  return match ? { street: match[1], buildingNumber: match[2] } : { street, buildingNumber };
}

/** Reads the row's first address. Parts of different addresses are never mixed. */
export function readAddress(rowCells: MappedCell[], findCountry: CountryLookup): PartialAddress {
  const rank = rowCells.find(({ field }) => LOCATING_FIELDS.includes(field))?.rank ?? 0;
  const cells = rowCells.filter(cell => cell.rank === rank);
  const { street, zip, city, country } = readParts(cells);
  const [, zipPrefix, zipDigits] = PREFIXED_ZIP_PATTERN.exec(zip ?? '') ?? [];
  const countryText = country ?? zipPrefix;
  return {
    ...readStreet(street, cells),
    zip: zipDigits ?? zip?.replace(FORMATTED_ZIP_PATTERN, '$1$2'),
    city,
    country: countryText && (findCountry(countryText) ?? countryText),
  };
}
