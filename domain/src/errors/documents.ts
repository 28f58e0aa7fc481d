import type { ErrorDefinitions } from './definitions';

export const documentErrors = {
  file_damaged: [409, 'The file is damaged and cannot be opened.'],
  file_password_protected: [409, 'The PDF is password-protected.'],
  duplicate_file: [409, 'Document {{documentId}} has identical content.'],
  reading_timeout: [409, 'Reading the document took too long.'],
  reading_failed: [409, 'The document could not be read.'],
  document_retained: [
    409,
    'The law requires this document to be kept until {{retainedUntil}} (Code of Obligations art. 958f).',
  ],
  issued_document_linked: [409, 'The links of an issued document cannot be changed.'],
  folder_not_empty: [409, 'Only an empty folder can be deleted.'],
  folder_inside_itself: [409, 'A folder cannot be moved into itself or one of its subfolders.'],
  too_many_folders: [409, 'A company can have at most {{maxFolders}} folders.'],
  folders_too_deep: [409, 'Folders can be nested at most {{maxDepth}} levels deep.'],
  image_too_large: [413, 'The picture has more than {{maxMegapixels}} megapixels.'],
  too_many_pages: [413, 'The document has more than {{maxPages}} pages to read.'],
  unsupported_file_type: [415, 'The file is not a PDF, JPEG, PNG or HEIC.'],
} satisfies ErrorDefinitions;
