import type { Tokens } from '@treuva/domain/contract/auth';
import type {
  CallName,
  DownloadName,
  Input,
  Output,
  UploadName,
} from '@treuva/domain/contract/endpoints';
import type { LocalFile } from '../device/device';

export interface RequestOptions {
  companyId?: string | null;
  idempotencyKey?: string;
}

export interface UploadOptions extends RequestOptions {
  onProgress?: (fraction: number) => void;
}

/** The app's only way to the server. A failed request rejects with a RequestError. */
export interface Api {
  call<Name extends CallName>(
    name: Name,
    input: Input<Name>,
    options?: RequestOptions,
  ): Promise<Output<Name>>;
  upload<Name extends UploadName>(
    name: Name,
    input: Input<Name>,
    file: LocalFile,
    options?: UploadOptions,
  ): Promise<Output<Name>>;
  download<Name extends DownloadName>(
    name: Name,
    input: Input<Name>,
    options?: RequestOptions,
  ): Promise<LocalFile>;

  /** Loads the stored server address and tokens. Resolves to true if there are tokens. */
  restoreSession(): Promise<boolean>;
  /** Null forgets the tokens. */
  setTokens(tokens: Tokens | null): Promise<void>;

  getServerUrl(): string;
  /** Rejects with `invalid_server_url` or `insecure_server_url`. */
  setServerUrl(url: string): Promise<void>;
}
