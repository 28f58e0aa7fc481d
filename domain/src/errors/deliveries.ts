import type { ErrorDefinitions } from './definitions';

export const deliveryErrors = {
  invoice_has_no_pdf: [409, 'A carried-over invoice has no PDF.'],
  invoice_text_too_long: [409, 'The lines have more than {{maxCharacters}} characters in total.'],
  delivery_in_progress: [409, 'The mail is already being sent.'],
  delivery_obsolete: [409, 'The document asks for an amount that is no longer owed.'],
  resend_limit_reached: [409, 'A document can be resent at most {{maxResends}} times.'],
} satisfies ErrorDefinitions;
