import type { ErrorDefinitions } from './definitions';

export const documentErrors = {
  file_damaged: [409, 'The file is damaged and cannot be opened.'],
  file_password_protected: [409, 'The PDF is password-protected.'],
  image_too_large: [413, 'The picture has more than {{maxMegapixels}} megapixels.'],
  unsupported_file_type: [415, 'The file is not a PDF, JPEG, PNG or HEIC.'],
} satisfies ErrorDefinitions;
