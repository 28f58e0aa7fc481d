import type { CalendarDate } from '@treuva/domain/dates';
import type { ComponentType } from 'react';

/** A file on this device, picked by the user or downloaded. */
export interface LocalFile {
  uri: string;
  name: string;
  mimeType: string;
  /** Null when the platform does not report it. */
  sizeBytes: number | null;
}

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
  getAllKeys(): Promise<string[]>;
}

/** Holds one secret in the platform's keychain. */
export interface SecretStorage {
  read(): Promise<string | null>;
  write(secret: string): Promise<void>;
  clear(): Promise<void>;
}

export class PermissionDeniedError extends Error {}

/** Each method resolves to an empty list on cancel, and throws PermissionDeniedError if denied. */
export interface FilePicker {
  takePhoto(): Promise<LocalFile[]>;
  pickPhotos(maxCount: number): Promise<LocalFile[]>;
  /** `documents` offers PDF, JPEG, PNG and HEIC. */
  pickFiles(filter: 'documents' | 'images' | 'any', maxCount: number): Promise<LocalFile[]>;
}

export interface TransferRequest {
  url: string;
  headers: Record<string, string>;
  /** How long the transfer may make no progress. The device has a default. */
  timeoutMs?: number;
}

interface UploadRequest extends TransferRequest {
  file: LocalFile;
  fields: [name: string, text: string][];
  /** Receives a fraction from 0 to 1. */
  onProgress?: (fraction: number) => void;
}

export interface TransferResponse {
  status: number;
  /** The parsed JSON body, or the LocalFile of a successful download. */
  data: unknown;
}

/** Both methods resolve for any HTTP status, and reject only if no usable response arrives. */
export interface FileTransfer {
  upload(request: UploadRequest): Promise<TransferResponse>;
  download(request: TransferRequest): Promise<TransferResponse>;
}

export interface HtmlViewProps {
  /** A complete document. Scripts do not run. */
  html: string;
  label: string;
}

export interface DatePickerProps {
  title: string;
  value: CalendarDate;
  minDate?: CalendarDate;
  maxDate?: CalendarDate;
  onSelect: (date: CalendarDate) => void;
  onClose: () => void;
}

/** Everything that needs native code. Each entry point hands in its implementation. */
export interface Device {
  storage: KeyValueStorage;
  secretStorage: SecretStorage;
  filePicker: FilePicker;
  fileTransfer: FileTransfer;
  /** Opens the share sheet. Cancelling it is not an error. */
  shareFile(file: LocalFile): Promise<void>;
  /** Deletes the app's copy of every picked or downloaded file. */
  deleteTemporaryFiles(): Promise<void>;
  /** Calls `listener` with the current state and on each change. Returns the unsubscriber. */
  subscribeToNetwork(listener: (isConnected: boolean) => void): () => void;
  /** BCP 47 tags, most preferred first. */
  getLanguageTags(): readonly string[];
  createUuid(): string;
  /** Fills its parent and can be zoomed. */
  HtmlView: ComponentType<HtmlViewProps>;
  /** Is open while it is mounted. */
  DatePicker: ComponentType<DatePickerProps>;
}
