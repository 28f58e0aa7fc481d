import type { EndpointName, Input, Output } from '@treuva/domain/contract/endpoints';
import type { ErrorBody } from '@treuva/domain/errors/apiError';
import type { ApiClient, FileToUpload } from '../../../../dev/apiClient';
import type { SeededRandom } from '../../../../dev/seededRandom';
import type { BankTransfer, Model } from '../model/model';

export interface BankEntry {
  date: string;
  transfers: BankTransfer[];
}

export interface Simulation {
  client: ApiClient;
  random: SeededRandom;
  model: Model;
  /** Everything that the bank has booked, whether imported or not. */
  bankEntries: BankEntry[];
  /** True while drawing commands that are sent at the same time. */
  isConcurrent: boolean;
}

/** One write request. Its functions get a model that may have changed since it was drawn. */
export interface Command<Name extends EndpointName = EndpointName> {
  name: Name;
  input: Input<Name>;
  file?: FileToUpload;
  /** The server must reject the request with one of the true codes, or accept it if none is true. */
  getErrors(model: Model): Partial<Record<ErrorBody['code'], boolean>>;
  /** Updates `model` and returns the expected fields of `response`, from which it takes only ids. */
  applyTo(model: Model, response: Output<Name>): object;
}

/** Undefined if the company has no record that the command could act on. */
export type DrawnCommand<Name extends EndpointName> = Command<Name> | undefined;

export const REASON = 'Entered by mistake';
