import { object } from 'yup';
import type { Address } from '../address';
import { createRequiredTextSchema } from '../schemas/text';
import { declareJson, type Endpoints } from './endpoint';
import type { Page } from './pagination';

export interface RegisterRecord {
  uid: string;
  legalName: string;
  /** Empty when the register uses a code that has no common name. */
  legalForm: string;
  seat: string;
  address: Address;
  /** Null unless the company is currently VAT-registered. */
  vatNumber: string | null;
}

export const registerSearchSchema = object({
  q: createRequiredTextSchema(200).min(2, 'too_short'),
});

export const registerEndpoints = {
  searchRegister: {
    method: 'GET',
    path: '/register/search',
    access: 'user',
    summary: 'Search the company register by name or UID.',
    input: registerSearchSchema,
    output: declareJson<Page<RegisterRecord>>(),
  },
} satisfies Endpoints;
