import { promisify } from 'node:util';
import { BYTES_PER_MEGABYTE } from '@treuva/domain/contract/endpoint';
import { ApiError, createValidationError } from '@treuva/domain/errors/apiError';
import express, { type Request, type Response } from 'express';
import multer from 'multer';
import type { UploadedFile } from './route';

const MAX_JSON_MEGABYTES = 2;
const MAX_FILE_NAME_LENGTH = 200;
const MAX_UPLOAD_FIELDS = 10;

const parseJson = promisify(express.json({ limit: MAX_JSON_MEGABYTES * BYTES_PER_MEGABYTE }));

/** Sets `request.body`. A request without content is accepted. */
export async function readJsonBody(request: Request, response: Response): Promise<void> {
  const hasOtherContent = request.is('json') === false && request.get('Content-Length') !== '0';
  if (hasOtherContent) {
    throw new ApiError('unsupported_content_type', { expected: 'application/json' });
  }
  try {
    await parseJson(request, response);
  } catch (error) {
    throw (error as { status?: number }).status === 413
      ? new ApiError('body_too_large', { maxMegabytes: MAX_JSON_MEGABYTES })
      : new ApiError('malformed_request');
  }
}

/** Keeps the end of a long name, where the extension is. */
function sanitizeFileName(name: string): string {
  const printable = name.normalize('NFC').replace(/[\p{Cc}\p{Cf}\p{Cs}]+/gu, ' ');
  return Array.from(printable).slice(-MAX_FILE_NAME_LENGTH).join('').trim() || 'file';
}

/** Returns the multipart field `file` and sets `request.body` to the text fields. */
export async function readUpload(
  request: Request,
  response: Response,
  maxMegabytes: number,
): Promise<UploadedFile> {
  if (!request.is('multipart')) {
    throw new ApiError('unsupported_content_type', { expected: 'multipart/form-data' });
  }
  const parseMultipart = multer({
    defParamCharset: 'utf8',
    limits: { fileSize: maxMegabytes * BYTES_PER_MEGABYTE, files: 1, fields: MAX_UPLOAD_FIELDS },
  }).single('file');
  try {
    await promisify(parseMultipart)(request, response);
  } catch (error) {
    throw error instanceof multer.MulterError && error.code === 'LIMIT_FILE_SIZE'
      ? new ApiError('file_too_large', { maxMegabytes })
      : new ApiError('malformed_request');
  }

  if (!request.file) throw createValidationError({ file: 'required' });
  if (request.file.size === 0) throw new ApiError('file_empty');
  return { fileName: sanitizeFileName(request.file.originalname), bytes: request.file.buffer };
}
