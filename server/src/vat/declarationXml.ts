import type { Company } from '@treuva/domain/contract/company';
import type { VatReturn } from '@treuva/domain/contract/vat';
import type { Timestamp } from '@treuva/domain/dates';
import { ApiError } from '@treuva/domain/errors/apiError';
import { Decimal, isZero } from '@treuva/domain/money';
import { getUidDigits } from '@treuva/domain/swiss/uid';
import { assertTurnoverAssigned, isCorrectionReturn } from '@treuva/domain/vat/filing';
import { XMLBuilder } from 'fast-xml-parser';
import { version } from '../../package.json';

const TYPE_OF_SUBMISSION = { first: 1, correction: 2 };
const AGREED_CONSIDERATION = 1;
const NET_TURNOVER = 1;

const FORBIDDEN_XML_CHARACTERS = /[\p{Control}\p{Noncharacter_Code_Point}]/gu;

const xmlBuilder = new XMLBuilder({ ignoreAttributes: false, format: true });

function buildGeneralInformation(vatReturn: VatReturn, company: Company, now: Timestamp) {
  if (!company.vatNumber) throw new ApiError('vat_number_missing');
  return {
    uid: `CHE${getUidDigits(company.vatNumber)}`,
    organisationName: company.legalName.replace(FORBIDDEN_XML_CHARACTERS, ''),
    generationTime: now,
    reportingPeriodFrom: vatReturn.from,
    reportingPeriodTill: vatReturn.to,
    typeOfSubmission: TYPE_OF_SUBMISSION[isCorrectionReturn(vatReturn) ? 'correction' : 'first'],
    formOfReporting: AGREED_CONSIDERATION,
    businessReferenceId: `VAT-${vatReturn.from}-${vatReturn.to}`,
    sendingApplication: {
      'eCH-0058:manufacturer': 'Treuva',
      'eCH-0058:product': 'Treuva',
      'eCH-0058:productVersion': version,
    },
  };
}

/** Writes eCH-0217 2.0.0. The schema fixes the order of the elements. */
export function writeDeclarationXml(
  vatReturn: VatReturn,
  company: Company,
  now: Timestamp,
): string {
  assertTurnoverAssigned(vatReturn);
  const { figures, rates, payableTax } = vatReturn;
  return xmlBuilder.build({
    '?xml': { '@_version': '1.0', '@_encoding': 'UTF-8' },
    VATDeclaration: {
      '@_xmlns': 'http://www.ech.ch/xmlns/eCH-0217/2',
      '@_xmlns:eCH-0058': 'http://www.ech.ch/xmlns/eCH-0058/5',
      generalInformation: buildGeneralInformation(vatReturn, company, now),
      turnoverComputation: {
        totalConsideration: figures['200'],
        suppliesToForeignCountries: figures['220'],
        suppliesAbroad: figures['221'],
        suppliesExemptFromTax: figures['230'],
        reductionOfConsideration: figures['235'],
      },
      effectiveReportingMethod: {
        grossOrNet: NET_TURNOVER,
        suppliesPerTaxRate: rates
          .filter(({ turnover }) => !isZero(turnover))
          .map(({ rate, turnover }) => ({ taxRate: new Decimal(rate).toFixed(2), turnover })),
        inputTaxMaterialAndServices: figures['400'],
        inputTaxInvestments: figures['405'],
      },
      payableTax,
    },
  });
}
