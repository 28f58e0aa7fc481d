import { formatPersonName } from '../contacts/contactValues';
import type { ContactKind, ContactType } from '../contract/contacts';
import { foldText } from '../foldText';
import { splitWords } from './dictionary';
import { getText, type MappedCell } from './mappedCells';
import { readAddress, type CountryLookup } from './rowAddress';
import { findKind, findLanguage, findType, isLegalFormWord } from './vocabulary';

function readKind(cells: MappedCell[]): ContactKind {
  const statedKind = findKind(getText(cells, 'kind') ?? '');
  if (statedKind) return statedKind;
  if (getText(cells, 'company')) return 'company';

  const [name, lastName] = [getText(cells, 'name'), getText(cells, 'lastName')];
  if (name && lastName) return foldText(name).includes(foldText(lastName)) ? 'person' : 'company';
  if (getText(cells, 'firstName')) return 'person';
  const hasLegalForm = splitWords((name ?? lastName ?? '').replace(/\./g, '')).some(
    isLegalFormWord,
  );
  return hasLegalForm || getText(cells, 'uid') ? 'company' : 'person';
}

function readNames(cells: MappedCell[], kind: ContactKind) {
  const name = getText(cells, 'name');
  const secondName = getText(cells, 'secondName');
  const company = getText(cells, 'company');
  const person = { firstName: getText(cells, 'firstName'), lastName: getText(cells, 'lastName') };
  const personName = formatPersonName(person);

  if (kind === 'person') {
    if (!secondName) return { name: name || personName || company, ...person };
    const parts = { firstName: secondName, lastName: name };
    return { name: formatPersonName(parts), ...parts };
  }
  const companyName = [company ?? name, secondName].filter(Boolean).join(' ');
  if (!companyName) return { name: personName };
  const isNameContactPerson = company && name !== company && !personName;
  return { name: companyName, ...(isNameContactPerson ? { lastName: name } : person) };
}

/** A category column can list several categories, most of which mean nothing here. */
function readType(text = ''): ContactType | undefined {
  const [type, otherType] = new Set(splitWords(text).map(findType).filter(Boolean));
  return otherType ? 'both' : type;
}

/** Takes the first of several addresses, without `mailto:` or a display name. */
function readEmail(text = ''): string {
  const firstAddress = /<([^<>]+)>/.exec(text) ?? /^([^@]+@[^\s,;]+)[\s,;][^@]*@/.exec(text);
  return (firstAddress?.[1] ?? text).replace(/^mailto:/i, '');
}

/** Reads "30 Tage netto" as 30. Any other text stays as it is and fails validation. */
function readDayCount(text?: string): string | undefined {
  return text?.replace(
    /^(?:net(?:to)? )?(\d+)(?:[.,]0+)? ?(?:tage|jours|giorni|days)?(?: net(?:to)?)?$/i,
    '$1',
  );
}

/** Returns the row as unvalidated input for `contactSchema`. */
export function readContactInput(cells: MappedCell[], findCountry: CountryLookup) {
  const kind = readKind(cells);
  const [languageWord = ''] = splitWords(getText(cells, 'language') ?? '');
  return {
    kind,
    ...readNames(cells, kind),
    type: readType(getText(cells, 'type')),
    uid: getText(cells, 'uid'),
    email: readEmail(getText(cells, 'email')),
    phone: getText(cells, 'phone'),
    iban: getText(cells, 'iban'),
    address: readAddress(cells, findCountry),
    language: findLanguage(languageWord),
    paymentTermDays: readDayCount(getText(cells, 'paymentTermDays')),
  };
}

export type RowInput = ReturnType<typeof readContactInput>;
