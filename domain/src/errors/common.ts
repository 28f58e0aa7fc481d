import type { ErrorDefinitions } from './definitions';

export const commonErrors = {
  invalid_input: [400, 'Invalid input: {{details}}.'],
  malformed_request: [400, 'The request could not be parsed.'],
  nesting_too_deep: [400, 'The body is nested deeper than {{maxDepth}} levels.'],
  list_too_long: [400, 'A list in the body has more than {{maxLength}} entries.'],
  company_required: [400, 'X-Company-Id is required for a user with several companies.'],
  file_empty: [400, 'The file is empty.'],
  not_signed_in: [401, 'The token is missing, expired or revoked.'],
  not_a_member: [403, 'The user is not a member of this company.'],
  forbidden: [403, 'The role does not allow this action.'],
  not_found: [404, 'The record does not exist.'],
  idempotency_key_reused: [409, 'This Idempotency-Key was already used for another request.'],
  concurrent_change: [409, 'Another request changed a related record. Nothing was saved.'],
  body_too_large: [413, 'The body is larger than {{maxMegabytes}} MB.'],
  file_too_large: [413, 'The file is larger than {{maxMegabytes}} MB.'],
  unsupported_content_type: [415, 'Content-Type must be {{expected}}.'],
  too_many_requests: [429, 'Too many requests. Retry in {{retryAfterSeconds}} seconds.'],
  internal_error: [500, 'The server failed to process the request.'],
} satisfies ErrorDefinitions;
