import { parseFileName } from '../../app/src/device/contentDisposition';
import {
  PermissionDeniedError,
  type FilePicker,
  type FileTransfer,
  type LocalFile,
} from '../../app/src/device/device';

const ACCEPTED_TYPES = {
  images: '.jpg,.jpeg,.png,.heic',
  documents: '.pdf,.jpg,.jpeg,.png,.heic',
  any: '',
};

const objectUrls: string[] = [];

function toLocalFile(blob: Blob, name: string): LocalFile {
  const uri = URL.createObjectURL(blob);
  objectUrls.push(uri);
  return { uri, name, mimeType: blob.type, sizeBytes: blob.size };
}

export function deleteTemporaryFiles(): Promise<void> {
  objectUrls.splice(0).forEach(url => URL.revokeObjectURL(url));
  return Promise.resolve();
}

function openFileDialog(
  filter: keyof typeof ACCEPTED_TYPES,
  maxCount: number,
): Promise<LocalFile[]> {
  const input = document.createElement('input');
  Object.assign(input, {
    type: 'file',
    accept: ACCEPTED_TYPES[filter],
    multiple: maxCount > 1,
    hidden: true,
  });
  // A detached input can be garbage-collected while its dialog is open.
  document.body.append(input);
  return new Promise<LocalFile[]>(resolve => {
    input.oncancel = () => resolve([]);
    input.onchange = () =>
      resolve(Array.from(input.files ?? [], file => toLocalFile(file, file.name)));
    input.click();
  }).finally(() => input.remove());
}

/** Opening the app with `?deny-photos` simulates a denied camera and photo permission. */
function pickPhotos(maxCount: number): Promise<LocalFile[]> {
  const isDenied = new URLSearchParams(location.search).has('deny-photos');
  return isDenied
    ? Promise.reject(new PermissionDeniedError())
    : openFileDialog('images', maxCount);
}

export const filePicker: FilePicker = {
  takePhoto: () => pickPhotos(1),
  pickPhotos,
  pickFiles: openFileDialog,
};

export const fileTransfer: FileTransfer = {
  async upload({ url, headers, file, fields, onProgress }) {
    const form = new FormData();
    for (const [name, text] of fields) form.append(name, text);
    form.append('file', await (await fetch(file.uri)).blob(), file.name);

    // fetch() reports no upload progress.
    const request = new XMLHttpRequest();
    request.open('POST', url);
    request.responseType = 'json';
    for (const [name, value] of Object.entries(headers)) request.setRequestHeader(name, value);
    request.upload.onprogress = event => onProgress?.(event.loaded / event.total);
    return new Promise((resolve, reject) => {
      request.onload = () => resolve({ status: request.status, data: request.response });
      request.onerror = () => reject(new Error('The upload got no response'));
      request.send(form);
    });
  },
  async download({ url, headers }) {
    const response = await fetch(url, { headers });
    if (!response.ok) return { status: response.status, data: (await response.json()) as unknown };
    const fileName = parseFileName(response.headers.get('Content-Disposition'));
    return { status: response.status, data: toLocalFile(await response.blob(), fileName) };
  },
};

/** A browser download stands in for the share sheet. */
export function shareFile({ uri, name }: LocalFile): Promise<void> {
  Object.assign(document.createElement('a'), { href: uri, download: name }).click();
  return Promise.resolve();
}
