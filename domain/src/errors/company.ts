import type { ErrorDefinitions } from './definitions';

export const companyErrors = {
  logo_not_an_image: [415, 'The logo must be a JPEG, PNG or HEIC picture.'],
} satisfies ErrorDefinitions;
