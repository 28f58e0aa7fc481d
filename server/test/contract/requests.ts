import { endpoints } from '@treuva/domain/contract/endpoints';
import { sql } from 'kysely';
import { vi } from 'vitest';
import { HttpError } from '../../../dev/apiClient';
import { createCamtFile } from '../../../dev/camtFile';
import { createSampleImage } from '../../../dev/sampleImage';
import { STATEMENT_DATE } from '../bank';

export const ENDPOINT_NAMES = Object.keys(endpoints);

/** The timeout reports the input of a request that hangs. It is no speed check. */
export const PROPERTY_OPTIONS = { seed: 1, unbiased: true, timeout: 30_000 };

export function listEndpointNames(matchesEndpoint) {
  return ENDPOINT_NAMES.filter(name => matchesEndpoint(endpoints[name]));
}

const image = await createSampleImage();
const contactFile = {
  fileName: 'contacts.csv',
  bytes: Buffer.from('Name,E-mail,City\n"Frei AG",frei@example.test,Zürich\n'),
};
const payment = { amount: '20.00', reference: 'RF18539007547034', counterparty: 'Frei AG' };

export const SAMPLE_FILES = {
  uploadFile: image,
  uploadNoteFile: image,
  previewContactImport: contactFile,
  importContacts: contactFile,
  importBankStatement: createCamtFile([payment], { date: STATEMENT_DATE }),
};

/** Resolves for any status: to an HttpError, or to the status and text of a success. */
export async function sendRequest(client, name, input, file = SAMPLE_FILES[name]) {
  try {
    const response = await client.sendRequest(name, input, { file });
    return { status: response.status, text: await response.text() };
  } catch (error) {
    if (error instanceof HttpError) return error;
    throw error;
  }
}

/** Ends every later write with a rollback, so that each request finds the same records. */
export function rollBackWrites({ services: { preparedDb } }) {
  const runTransaction = preparedDb.runTransaction.bind(preparedDb);
  const rollback = new Error('Rolled back by the test');
  vi.spyOn(preparedDb, 'runTransaction').mockImplementation(async action => {
    let result;
    await runTransaction(async transaction => {
      result = await action(transaction);
      // Runs the checks that a commit would run.
      await sql`set constraints all immediate`.execute(transaction);
      throw rollback;
    }).catch(error => {
      if (error !== rollback) throw error;
    });
    return result;
  });
}
