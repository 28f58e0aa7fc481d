import { beforeEach, describe, expect, it } from 'vitest';
import { addMember, createOwner } from '../../../dev/accounts';
import { renderReceiptPdf } from '../../../dev/receiptImage';
import { createSampleImage } from '../../../dev/sampleImage';
import { createCustomer, createDraft, createSentInvoice } from '../../../dev/sampleRecords';
import { waitForJobs } from '../../../dev/waitForJobs';
import { startTestServer, TEST_DATE } from '../../test/testServer';
import { createBaseContext } from '../context';
import { countOpenQuestions } from './queries';

const NOT_FOUND = { status: 404, code: 'not_found' };

const server = await startTestServer({ runsJobs: true });
const image = await createSampleImage();
const receipt = {
  fileName: 'Quittung.pdf',
  bytes: await renderReceiptPdf(['Papeterie Huber AG', ['Druckerpapier', '12.50']]),
};

let owner;
let operator;

beforeEach(async () => {
  owner = await createOwner(server);
  operator = await addMember(server, owner.companyId, 'operator');
});

const targetFactories = {
  invoice: createDraft,
  contact: createCustomer,
  company: async client => client.company,
  async document(client) {
    return client.call('createDocument', await client.upload('uploadFile', receipt));
  },
  async posting(client) {
    const invoice = await createSentInvoice(client);
    const { items } = await client.call('listJournal', { invoiceId: invoice.id });
    return { id: items[0].entryId };
  },
};

async function createTarget(targetType, client = owner) {
  return { targetType, targetId: (await targetFactories[targetType](client)).id };
}

function createQuestion(overrides = {}) {
  return operator.call('createNote', {
    targetType: 'company',
    targetId: owner.companyId,
    text: 'Private or business?',
    isQuestion: true,
    ...overrides,
  });
}

function getOpenQuestionCount() {
  return countOpenQuestions({ ...createBaseContext(server.services), companyId: owner.companyId });
}

describe('targets', () => {
  it.each([
    ['invoice', null],
    ['posting', '1'],
    ['document', 'Quittung.pdf'],
    ['contact', 'Keller Bau GmbH'],
    ['company', null],
  ])('lists a note under its %s only', async (targetType, targetName) => {
    const target = await createTarget(targetType);
    const { id } = await createQuestion(target);
    await createQuestion(await createTarget('contact'));
    expect((await owner.call('listNotes', target)).items).toMatchObject([
      { id, targetName, createdByName: 'Operator' },
    ]);
  });

  it.each(Object.keys(targetFactories))(
    'treats another company’s %s as unknown',
    async targetType => {
      const target = await createTarget(targetType, await createOwner(server));
      await expect(createQuestion(target)).rejects.toMatchObject(NOT_FOUND);
      await expect(owner.call('listNotes', target)).rejects.toMatchObject(NOT_FOUND);
    },
  );

  it.each([
    ['invoice', 'deleteInvoice'],
    ['contact', 'deleteContact'],
    ['document', 'deleteDocument'],
  ])('deletes notes and replies with their %s', async (targetType, deleteCall) => {
    const target = await createTarget(targetType);
    const { id } = await createQuestion(target);
    await owner.call('replyToQuestion', { id, text: 'Business' });
    await owner.call(deleteCall, { id: target.targetId });
    expect(
      await server.db
        .selectFrom('notes')
        .select('id')
        .where('companyId', '=', owner.companyId)
        .execute(),
    ).toEqual([]);
  });

  it('allows a note on a paid, locked invoice', async () => {
    const { id, number, total } = await createSentInvoice(owner);
    await owner.call('recordPayment', { id, amount: total, date: TEST_DATE });
    expect(await createQuestion({ targetType: 'invoice', targetId: id })).toMatchObject({
      targetName: number,
    });
  });
});

describe('questions', () => {
  it('counts only open questions', async () => {
    await createQuestion();
    await createQuestion({ isQuestion: false });
    await owner.call('updateQuestion', { id: (await createQuestion()).id, isAnswered: true });
    expect(await getOpenQuestionCount()).toBe(1);
  });

  it('stays open after a plain reply', async () => {
    const { id } = await createQuestion();
    await owner.call('replyToQuestion', { id, text: 'Which receipt?' });
    await operator.call('replyToQuestion', { id, text: 'The lunch' });
    expect((await owner.call('listNotes', { status: 'open' })).items).toMatchObject([
      { id, replies: [{ text: 'Which receipt?' }, { text: 'The lunch' }] },
    ]);
  });

  it('is closed by a reply that marks it as answered', async () => {
    const { id } = await createQuestion();
    await owner.call('replyToQuestion', { id, text: 'Business', marksAnswered: true });
    expect((await owner.call('listNotes', { status: 'open' })).items).toEqual([]);
    expect((await owner.call('listNotes', { status: 'answered' })).items).toMatchObject([{ id }]);
  });

  it('can be reopened', async () => {
    const { id } = await createQuestion();
    await owner.call('updateQuestion', { id, isAnswered: true });
    await operator.call('updateQuestion', { id, isAnswered: false });
    expect(await getOpenQuestionCount()).toBe(1);
  });

  it.each(['replyToQuestion', 'updateQuestion'])('rejects %s on a plain note', async name => {
    const { id } = await createQuestion({ isQuestion: false });
    await expect(owner.call(name, { id, text: 'Yes', isAnswered: true })).rejects.toMatchObject({
      code: 'not_a_question',
    });
  });

  it.each(['replyToQuestion', 'updateQuestion'])(
    'answers %s from another company with 404',
    async name => {
      const { id } = await createQuestion();
      const otherOwner = await createOwner(server);
      await expect(
        otherOwner.call(name, { id, text: 'Yes', isAnswered: true }),
      ).rejects.toMatchObject(NOT_FOUND);
    },
  );

  it.each([
    ['required', ' \n '],
    ['too_long', 'x'.repeat(4001)],
    ['invalid_characters', 'a\0b'],
  ])('rejects a text as %s', async (code, text) => {
    await expect(createQuestion({ text })).rejects.toMatchObject({
      status: 400,
      fields: { text: code },
    });
  });
});

describe('files', () => {
  it('lets an Operator attach a file that a Viewer can download', async () => {
    const { fileId } = await operator.upload('uploadNoteFile', image);
    expect(await createQuestion({ fileId })).toMatchObject({ fileName: image.fileName });
    const viewer = await addMember(server, owner.companyId, 'viewer');
    expect(await viewer.download('downloadFile', { id: fileId })).toEqual(image.bytes);
  });

  it('creates no note with another company’s file', async () => {
    const otherOwner = await createOwner(server);
    const { fileId } = await otherOwner.upload('uploadNoteFile', image);
    await expect(createQuestion({ fileId })).rejects.toMatchObject(NOT_FOUND);
    expect(await getOpenQuestionCount()).toBe(0);
  });

  it('deletes the file of a deleted note', async () => {
    const target = await createTarget('contact');
    const { fileId } = await operator.upload('uploadNoteFile', image);
    await createQuestion({ ...target, fileId });
    await owner.call('deleteContact', { id: target.targetId });
    await waitForJobs(server);
    await expect(owner.download('downloadFile', { id: fileId })).rejects.toMatchObject(NOT_FOUND);
  });
});
