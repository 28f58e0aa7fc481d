import { getUidDigits } from '@treuva/domain/swiss/uid';
import escapeXml from 'escape-html';
import { XMLParser } from 'fast-xml-parser';
import type { CompanyRegister } from './companyRegister';
import { toRegisterRecord, type OrganisationElement } from './uidRecord';

interface SoapBody {
  Fault?: { faultstring: string };
  GetByUIDResponse?: { GetByUIDResult?: { organisationType?: OrganisationElement[] } };
  SearchResponse?: {
    SearchResult?: { uidEntitySearchResultItem?: { organisation: OrganisationElement }[] };
  };
}

const DEFAULT_TIMEOUT_MS = 8000;
const MAX_RESULTS = 20;
const SOAP_NS = 'http://schemas.xmlsoap.org/soap/envelope/';
const SERVICE_NS = 'http://www.uid.admin.ch/xmlns/uid-wse';
const SHARED_NS = 'http://www.uid.admin.ch/xmlns/uid-wse-shared/2';
const ECH_0097_NS = 'http://www.ech.ch/xmlns/eCH-0097/5';

/** The fault for a wrong check digit or an unusable search term. It means "no match". */
const INVALID_QUERY_FAULT = 'Data_validation_failed';

const parser = new XMLParser({
  removeNSPrefix: true,
  parseTagValue: false,
  isArray: name => ['organisationType', 'uidEntitySearchResultItem', 'address'].includes(name),
});

function buildUidParameters(uid: string): string {
  return `<uid>
    <uidOrganisationIdCategorie xmlns="${ECH_0097_NS}">CHE</uidOrganisationIdCategorie>
    <uidOrganisationId xmlns="${ECH_0097_NS}">${getUidDigits(uid)}</uidOrganisationId>
  </uid>`;
}

function buildSearchParameters(name: string): string {
  return `<searchParameters>
    <uidEntitySearchParameters xmlns="${SERVICE_NS}/5">
      <organisationName>${escapeXml(name)}</organisationName>
    </uidEntitySearchParameters>
  </searchParameters>
  <config>
    <searchMode xmlns="${SHARED_NS}">Auto</searchMode>
    <maxNumberOfRecords xmlns="${SHARED_NS}">${MAX_RESULTS}</maxNumberOfRecords>
    <searchNameAndAddressHistory xmlns="${SHARED_NS}">false</searchNameAndAddressHistory>
  </config>`;
}

/** The federal UID register's public SOAP 1.1 service, version 5. */
export function createUidRegister(url: string, timeoutMs = DEFAULT_TIMEOUT_MS): CompanyRegister {
  async function callOperation(operation: string, parameters: string): Promise<SoapBody> {
    const request = `<${operation} xmlns="${SERVICE_NS}">${parameters}</${operation}>`;
    const response = await fetch(url, {
      method: 'POST',
      headers: {
        'Content-Type': 'text/xml; charset=utf-8',
        SOAPAction: `"${SERVICE_NS}/IPublicServices/${operation}"`,
      },
      body: `<s:Envelope xmlns:s="${SOAP_NS}"><s:Body>${request}</s:Body></s:Envelope>`,
      signal: AbortSignal.timeout(timeoutMs),
    });
    const document = parser.parse(await response.text()) as { Envelope?: { Body?: SoapBody } };
    const body = document.Envelope?.Body;
    if (!body) throw new Error(`${operation} returned HTTP ${response.status} without a SOAP body`);
    if (body.Fault && body.Fault.faultstring !== INVALID_QUERY_FAULT) {
      throw new Error(`${operation} returned the fault ${body.Fault.faultstring}`);
    }
    return body;
  }

  return {
    async findByUid(uid) {
      const body = await callOperation('GetByUID', buildUidParameters(uid));
      const organisations = body.GetByUIDResponse?.GetByUIDResult?.organisationType ?? [];
      // The first record is the company; any others are its branches.
      return organisations.slice(0, 1).map(toRegisterRecord);
    },
    async searchByName(name) {
      const body = await callOperation('Search', buildSearchParameters(name));
      const hits = body.SearchResponse?.SearchResult?.uidEntitySearchResultItem ?? [];
      return hits.map(hit => toRegisterRecord(hit.organisation));
    },
  };
}
