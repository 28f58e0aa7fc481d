import BlobUtil from 'react-native-blob-util';
import type { FileTransfer } from '../device';
import { sanitizeFileName, toFilePath } from './fileNames';
import { cancelWhenIdle } from './idleTimeout';
import { createTemporaryPath, moveToTemporaryFile } from './temporaryFiles';
import { parseAttachmentHeaders, parseJsonBody, type ResponseHeaders } from './transferResponse';

const DEFAULT_TIMEOUT_MS = 60_000;

/**
 * On Android, blob-util's `timeout` covers neither a request body nor a download to a file, so
 * cancelWhenIdle() enforces it as well.
 */
export const fileTransfer: FileTransfer = {
  async upload({ url, headers, file, fields, onProgress, timeoutMs = DEFAULT_TIMEOUT_MS }) {
    const textParts = fields.map(([name, data]) => ({ name, data }));
    const filePart = {
      name: 'file',
      filename: sanitizeFileName(file.name),
      type: file.mimeType,
      data: BlobUtil.wrap(toFilePath(file.uri)),
    };
    const request = BlobUtil.config({ timeout: timeoutMs });
    const task = request.fetch('POST', url, headers, [...textParts, filePart]);
    const resetTimeout = cancelWhenIdle(task, timeoutMs);
    const response = await task.uploadProgress((sentBytes, totalBytes) => {
      resetTimeout();
      onProgress?.(sentBytes / totalBytes);
    });
    return { status: response.info().status, data: parseJsonBody(String(await response.text())) };
  },

  async download({ url, headers, timeoutMs = DEFAULT_TIMEOUT_MS }) {
    const path = createTemporaryPath();
    const task = BlobUtil.config({ path, timeout: timeoutMs }).fetch('GET', url, headers);
    const resetTimeout = cancelWhenIdle(task, timeoutMs);
    const response = (await task.progress(resetTimeout)).info();

    if (response.status !== 200) {
      // blob-util writes an error's body to `path` too.
      const body = String(await BlobUtil.fs.readFile(path, 'utf8'));
      await BlobUtil.fs.unlink(path);
      return { status: response.status, data: parseJsonBody(body) };
    }
    const attachment = parseAttachmentHeaders(response.headers as ResponseHeaders);
    return { status: response.status, data: await moveToTemporaryFile(path, attachment) };
  },
};
