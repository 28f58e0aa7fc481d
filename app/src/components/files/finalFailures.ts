import type { FailureCode } from '../../api/requestError';

/** Failures that the file itself causes, so that a retry cannot succeed. */
export const FINAL_FAILURE_CODES: FailureCode[] = [
  'file_empty',
  'file_too_large',
  'file_damaged',
  'file_password_protected',
  'image_too_large',
  'unsupported_file_type',
];
