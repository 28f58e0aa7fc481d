import { completeAddress } from '@treuva/domain/address';
import type { RegisterRecord } from '@treuva/domain/contract/register';
import { getLegalFormName } from '@treuva/domain/swiss/legalForms';
import { parseUid } from '@treuva/domain/swiss/uid';

interface UidElement {
  uidOrganisationId: string;
}

/** The parts of an eCH-0108 organisation that we read. */
export interface OrganisationElement {
  organisation: {
    organisationIdentification: {
      uid: UidElement;
      organisationName: string;
      organisationLegalName?: string;
      legalForm?: string;
    };
    address?: {
      addressCategory?: string;
      street?: string;
      houseNumber?: string;
      swissZipCode?: string;
      town?: string;
      countryIdISO2?: string;
    }[];
  };
  vatRegisterInformation?: { vatStatus?: string; vatEntryStatus?: string; uidVat?: UidElement };
}

const VAT_STATUS_ENTERED = '2';
const VAT_ENTRY_ENDED = '2';

function formatUid({ uidOrganisationId }: UidElement): string {
  const uid = parseUid(`CHE${uidOrganisationId.padStart(9, '0')}`);
  if (!uid) throw new Error(`uidOrganisationId "${uidOrganisationId}" is not a nine-digit number`);
  return uid;
}

export function toRegisterRecord(element: OrganisationElement): RegisterRecord {
  const { organisationIdentification: identity, address: addresses = [] } = element.organisation;
  const address = addresses.find(({ addressCategory }) => addressCategory === 'LEGAL');
  const vat = element.vatRegisterInformation;
  const isVatRegistered =
    vat?.vatStatus === VAT_STATUS_ENTERED && vat.vatEntryStatus !== VAT_ENTRY_ENDED;
  return {
    uid: formatUid(identity.uid),
    legalName: identity.organisationLegalName ?? identity.organisationName,
    legalForm: getLegalFormName(identity.legalForm ?? ''),
    // The register gives the seat only as a municipality number, so the town is proposed.
    seat: address?.town ?? '',
    address: completeAddress({
      street: address?.street,
      buildingNumber: address?.houseNumber,
      zip: address?.swissZipCode,
      city: address?.town,
      country: address?.countryIdISO2,
    }),
    vatNumber: isVatRegistered ? formatUid(vat.uidVat ?? identity.uid) : null,
  };
}
