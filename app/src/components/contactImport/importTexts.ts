import type {
  ImportField,
  ImportFormat,
  ImportRow,
  InvalidValue,
} from '@treuva/domain/contract/contactImport';
import { i18n } from '../../i18n/i18n';

export function getFieldLabel(field: ImportField): string {
  switch (field) {
    case 'name':
    case 'secondName':
    case 'addressSupplement':
      return i18n.t(`contactImport.fields.${field}`);
    case 'street':
    case 'buildingNumber':
    case 'zip':
    case 'city':
    case 'country':
      return i18n.t(`common.address.${field}`);
    case 'company':
      return i18n.t('contacts.kinds.company');
    default:
      return i18n.t(`contacts.fields.${field}`);
  }
}

export function formatRowNumber(number: number, format: ImportFormat): string {
  return i18n.t(format === 'vcard' ? 'contactImport.row.cardNumber' : 'contactImport.row.number', {
    number,
  });
}

function describeInvalidValue({ field, value, code }: InvalidValue): string {
  const message = i18n.t(`common.validation.${code}`);
  return i18n.t('contactImport.row.invalidValue', { field: getFieldLabel(field), value, message });
}

function describeOmittedValue(invalidValue: InvalidValue): string {
  const { field } = invalidValue;
  const label = i18n.t(
    `contacts.fields.${field === 'uid' || field === 'iban' ? field : 'address'}`,
  );
  return `${i18n.t('contactImport.row.omittedValue', { field: label })} ${describeInvalidValue(invalidValue)}`;
}

/** Returns why the row is skipped or fails, then its hints. */
export function listRowMessages(row: ImportRow, format: ImportFormat): string[] {
  const { reason, duplicateOf, similarName, invalidValues } = row;
  if (reason === 'invalid_value') return invalidValues.map(describeInvalidValue);
  const name = duplicateOf?.row
    ? `${duplicateOf.name} (${formatRowNumber(duplicateOf.row, format)})`
    : duplicateOf?.name;
  return [
    ...(reason ? [i18n.t(`contactImport.reasons.${reason}`, { name })] : []),
    ...(similarName ? [i18n.t('contactImport.row.similarName', { name: similarName })] : []),
    ...invalidValues.map(describeOmittedValue),
  ];
}
