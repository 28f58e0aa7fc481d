import { expect } from 'vitest';
import { HttpError, type ApiClient } from '../../../dev/apiClient';
import type { Command } from './commands/command';
import type { Model } from './model/model';

export interface Exchange {
  command: Command;
  idempotencyKey: string;
  outcome: { errorCode: string } | { response: Parameters<Command['applyTo']>[1] };
}

/** Throws on a status of 500 or above. */
export async function sendCommand(
  client: ApiClient,
  command: Command,
  idempotencyKey: string = crypto.randomUUID(),
): Promise<Exchange> {
  const { name, input, file } = command;
  try {
    const response = await client.sendRequest(name, input, { file, idempotencyKey });
    return { command, idempotencyKey, outcome: { response: await response.json() } };
  } catch (error) {
    if (!(error instanceof HttpError) || error.status >= 500) throw error;
    return { command, idempotencyKey, outcome: { errorCode: error.code } };
  }
}

/** Sends a retry while the first request is still running, as after a client timeout. */
export async function sendCommandTwice(client: ApiClient, command: Command): Promise<Exchange> {
  const idempotencyKey = crypto.randomUUID();
  const [first, second] = await Promise.all([
    sendCommand(client, command, idempotencyKey),
    sendCommand(client, command, idempotencyKey),
  ]);
  expect(second.outcome, `concurrent retry of ${command.name}`).toEqual(first.outcome);
  return second;
}

/** Repeats an accepted request, as a client does that never received the response. */
export async function retryExchange(client: ApiClient, exchange: Exchange) {
  const { command, idempotencyKey, outcome } = exchange;
  const retry = await sendCommand(client, command, idempotencyKey);
  expect(retry.outcome, `retry of ${command.name}`).toEqual(outcome);
}

export function describeExchange({ command, outcome }: Exchange): string {
  const result = 'errorCode' in outcome ? outcome.errorCode : 'accepted';
  return `${command.name} ${JSON.stringify(command.input)} -> ${result}`;
}

/** Updates `model`, and throws unless it predicts the outcome. */
export function applyExchange(model: Model, exchange: Exchange) {
  const { command, outcome } = exchange;
  const description = describeExchange(exchange);
  const expectedCodes = Object.entries(command.getErrors(model))
    .filter(([, applies]) => applies)
    .map(([code]) => code);
  if ('errorCode' in outcome) {
    expect(expectedCodes, description).toContain(outcome.errorCode);
  } else {
    expect(expectedCodes, description).toEqual([]);
    expect(outcome.response, description).toMatchObject(command.applyTo(model, outcome.response));
  }
}
