import { beforeEach, describe, expect, test } from '@jest/globals';
import { FREE_TEXT_LINE } from '@treuva/domain/invoices/lines';
import fc from 'fast-check';
import { openDraft, saveDraft } from '../src/store/draftQueue/editorThunks';
import { syncDrafts } from '../src/store/draftQueue/syncDrafts';
import { completeSignIn, refreshProfile, signOut, switchCompany } from '../src/store/sessionThunks';
import { setOnline } from '../src/store/slices/connectivity';
import { draftActions, selectQueuedDrafts, selectUnsyncedDrafts } from '../src/store/slices/drafts';
import { selectProfile } from '../src/store/slices/session';
import { createCompany, createTestEnvironment, TOKENS } from './support/testEnvironment';
import { advanceTime, reconnectStore, startStore } from './support/testStore';

let api, device, company, store;

async function resetEnvironment() {
  ({ api, device, company } = await createTestEnvironment());
  await restartApp();
}

async function restartApp() {
  store = await startStore({ api, device });
}

async function typeDraft(changes, invoiceId = undefined) {
  const localId = await store.dispatch(openDraft(invoiceId));
  const contact = { id: company.customer.id, name: company.customer.name };
  store.dispatch(draftActions.editDraft({ localId, changes: { contact, ...changes } }));
  return localId;
}

async function saveAndClose(localId) {
  const draft = await store.dispatch(saveDraft(localId));
  store.dispatch(draftActions.closeDraft({ localId }));
  await advanceTime();
  return draft?.invoiceId;
}

async function writeDraft(changes, invoiceId = undefined) {
  return saveAndClose(await typeDraft(changes, invoiceId));
}

const getQueue = () => selectUnsyncedDrafts(store.getState());
const listMessages = () => company.listInvoices().map(invoice => invoice.message);
const listSaveRequests = () => api.requests.filter(request => request.idempotencyKey);

beforeEach(resetEnvironment);

describe('syncing', () => {
  test('a draft saved offline syncs by itself when the server is reachable again', async () => {
    api.isReachable = false;
    await writeDraft({ message: 'offline' });
    await reconnectStore(store, api);

    expect(listMessages()).toEqual(['offline']);
    expect(device.listStoredKeys('drafts/')).toEqual([]);
  });

  test('a lost response to a creation leaves one draft and an empty queue', async () => {
    api.injectFault('createInvoice', { type: 'lost_response' });
    await writeDraft({ message: 'first' });
    await reconnectStore(store, api);

    expect(listMessages()).toEqual(['first']);
    expect(getQueue()).toEqual([]);
  });

  test('a request without a response is replayed unchanged before later edits, after a restart', async () => {
    const invoiceId = await writeDraft({ message: 'first' });
    api.injectFault('updateInvoice', { type: 'lost_response' });
    await writeDraft({ message: 'second' }, invoiceId);
    await writeDraft({ message: 'third' }, invoiceId);
    await restartApp();

    const [, lostRequest, replayedRequest] = listSaveRequests();
    expect(replayedRequest).toEqual(lostRequest);
    expect(listMessages()).toEqual(['third']);
  });

  test('a request is not sent before it is stored', async () => {
    device.storage.setItem = () => new Promise(resolve => setTimeout(resolve, 5000));
    void store.dispatch(saveDraft(await typeDraft({ message: 'first' })));

    await advanceTime(4000);
    expect(listMessages()).toEqual([]);
    await advanceTime(20_000);
    expect(listMessages()).toEqual(['first']);
  });

  test('a rejected draft keeps its error and blocks no other, even in two simultaneous syncs', async () => {
    api.isReachable = false;
    for (const message of ['x'.repeat(2001), 'second', 'third']) await writeDraft({ message });
    api.isReachable = true;
    store.dispatch(setOnline(true));
    await Promise.all([store.dispatch(syncDrafts()), store.dispatch(syncDrafts())]);

    expect(listMessages()).toEqual(['second', 'third']);
    expect(listSaveRequests()).toHaveLength(3);
    expect(getQueue()).toMatchObject([{ failure: { code: 'invalid_input' } }]);
  });

  test('changes typed during a slow save are saved too', async () => {
    api.injectFault('createInvoice', { type: 'slow', delayMs: 5000 });
    const localId = await typeDraft({ message: 'first' });
    void store.dispatch(saveDraft(localId));
    await advanceTime();
    store.dispatch(draftActions.editDraft({ localId, changes: { message: 'second' } }));
    await advanceTime(5000);

    expect(listMessages()).toEqual(['second']);
  });

  test('a rejected draft syncs once it is corrected', async () => {
    const invoiceId = await writeDraft({ message: 'x'.repeat(2001) });
    await writeDraft({ message: 'corrected' }, invoiceId);

    expect(listMessages()).toEqual(['corrected']);
  });

  test('a server error is retried without user action', async () => {
    api.injectFault('createInvoice', { type: 'rejection', code: 'internal_error' });
    await store.dispatch(saveDraft(await typeDraft({ message: 'first' })));
    expect(listMessages()).toEqual([]);

    await advanceTime(31_000);
    expect(listMessages()).toEqual(['first']);
  });

  test('a line keeps its values if its item was deleted meanwhile', async () => {
    const line = {
      ...FREE_TEXT_LINE,
      key: 'a',
      itemId: company.item.id,
      name: 'Consulting',
      unitPrice: '150.00',
    };
    const localId = await typeDraft({ lines: [line] });
    await company.call('deleteItem', { id: company.item.id });
    await saveAndClose(localId);

    expect(company.listInvoices()).toMatchObject([
      { lines: [{ itemId: null, name: 'Consulting', lineNet: '150.00' }] },
    ]);
  });

  test('opening and saving three times does not shift the issue date', async () => {
    const invoiceId = await writeDraft({ issueDate: '2027-01-05' });
    for (const message of ['first', 'second', 'third']) await writeDraft({ message }, invoiceId);

    expect(company.listInvoices()).toMatchObject([{ issueDate: '2027-01-05', message: 'third' }]);
  });

  test('any sequence of edits, outages, lost responses and restarts ends in one current draft', async () => {
    const stepNames = fc.constantFrom('edit', 'disconnect', 'reconnect', 'loseResponse', 'restart');
    const property = fc.asyncProperty(
      fc.array(stepNames, { minLength: 8, maxLength: 20 }),
      async steps => {
        await resetEnvironment();
        let invoiceId;
        let editCount = 0;
        const actionsByStep = {
          edit: async () =>
            (invoiceId = await writeDraft({ message: `edit ${++editCount}` }, invoiceId)),
          disconnect: () => (api.isReachable = false),
          reconnect: () => reconnectStore(store, api),
          loseResponse: () =>
            api.injectFault(listMessages().length ? 'updateInvoice' : 'createInvoice', {
              type: 'lost_response',
            }),
          restart: restartApp,
        };
        for (const step of [...steps, 'edit', 'reconnect', 'reconnect'])
          await actionsByStep[step]();

        expect(listMessages()).toEqual([`edit ${editCount}`]);
        expect(getQueue()).toEqual([]);
      },
    );
    await fc.assert(property, { seed: 53, numRuns: 60 });
  });
});

describe('conflicts', () => {
  test.each([
    ['changed', 'updateInvoice'],
    ['sent', 'sendInvoice'],
    ['deleted', 'deleteInvoice'],
  ])('edits to a draft that was %s meanwhile become a marked copy', async (_event, callName) => {
    const { id } = await company.call('createInvoice', {
      contactId: company.customer.id,
      lines: [{ itemId: company.item.id }],
    });
    const localId = await typeDraft({ message: 'mine' }, id);
    await company.call(callName, { id, message: 'theirs' });
    const theirInvoices = company.listInvoices();
    await saveAndClose(localId);

    expect(company.listInvoices()).toEqual([
      ...theirInvoices,
      expect.objectContaining({
        message: 'mine',
        status: 'draft',
        total: '145.95',
        isConflictCopy: true,
      }),
    ]);
  });

  test('a deleted contact is an error on the draft, not a conflict', async () => {
    const invoiceId = await writeDraft({ message: 'first' });
    await writeDraft({ contact: { id: crypto.randomUUID(), name: 'Deleted AG' } }, invoiceId);

    expect(getQueue()).toMatchObject([
      { invoiceId, isConflictCopy: false, failure: { code: 'not_found' } },
    ]);
  });
});

describe('storage', () => {
  test('what was typed but not saved survives a restart', async () => {
    await typeDraft({ message: 'half a sent' });
    await advanceTime();
    await restartApp();

    expect(listMessages()).toEqual(['half a sent']);
  });

  test('discarding edits restores the last saved values', async () => {
    api.isReachable = false;
    const localId = await typeDraft(
      { message: 'discarded' },
      await writeDraft({ message: 'saved' }),
    );
    store.dispatch(draftActions.discardEdits({ localId }));
    store.dispatch(draftActions.closeDraft({ localId }));
    await reconnectStore(store, api);

    expect(listMessages()).toEqual(['saved']);
  });

  test.each([
    ['truncated', json => json.slice(0, 40)],
    ['of another format version', json => json.replace('"formatVersion":1', '"formatVersion":2')],
    ['of the wrong shape', json => json.replace('"lines":[]', '"lines":[{}]')],
  ])('a stored entry that is %s is skipped and left in place', async (_fault, damageEntry) => {
    api.isReachable = false;
    await writeDraft({ message: 'damaged' });
    await writeDraft({ message: 'intact' });
    const [key] = device.listStoredKeys('drafts/');
    await device.storage.setItem(key, damageEntry(await device.storage.getItem(key)));
    api.isReachable = true;
    await restartApp();

    expect(listMessages()).toEqual(['intact']);
    expect(device.listStoredKeys('drafts/')).toEqual([key]);
  });

  test('a full disk does not stop a draft from reaching the server', async () => {
    device.storage.setItem = () => Promise.reject(new Error('No space left on device'));
    await writeDraft({ message: 'first' });

    expect(listMessages()).toEqual(['first']);
  });
});

describe('users and companies', () => {
  async function queueDraftAndSwitchCompany() {
    const otherCompany = await createCompany(api, { legalName: 'Other AG' });
    await store.dispatch(refreshProfile());
    api.isReachable = false;
    await writeDraft({ message: 'first company' });
    await store.dispatch(switchCompany(otherCompany.id));
    return otherCompany;
  }

  test('a draft syncs to its own company while another is current', async () => {
    const otherCompany = await queueDraftAndSwitchCompany();
    await reconnectStore(store, api);

    expect(listMessages()).toEqual(['first company']);
    expect(otherCompany.listInvoices()).toEqual([]);
  });

  test("another company's queued drafts are not listed", async () => {
    await queueDraftAndSwitchCompany();

    expect(getQueue()).toHaveLength(1);
    expect(selectQueuedDrafts(store.getState())).toEqual([]);
  });

  test('an expired sign-in keeps drafts for the next sign-in', async () => {
    api.injectFault('createInvoice', { type: 'rejection', code: 'not_signed_in' });
    await writeDraft({ message: 'kept' });
    expect(selectProfile(store.getState())).toBeNull();

    await store.dispatch(completeSignIn(TOKENS));
    await advanceTime();
    expect(listMessages()).toEqual(['kept']);
  });

  test("the next user of the phone does not get the previous user's drafts", async () => {
    api.injectFault('createInvoice', { type: 'rejection', code: 'not_signed_in' });
    await writeDraft({ message: 'private' });
    const { api: colleagueApi } = await createTestEnvironment();
    colleagueApi.companies = api.companies;
    store = await startStore({ api: colleagueApi, device });
    await store.dispatch(completeSignIn(TOKENS));
    await advanceTime();

    expect(listMessages()).toEqual([]);
    expect(getQueue()).toEqual([]);
    expect(device.listStoredKeys('drafts/')).toHaveLength(1);
  });

  test('signing out deletes the drafts', async () => {
    api.isReachable = false;
    await writeDraft({ message: 'first' });
    await store.dispatch(signOut());

    expect(getQueue()).toEqual([]);
    expect(device.listStoredKeys('drafts/')).toEqual([]);
  });

  test('removal from a company deletes its drafts', async () => {
    api.isReachable = false;
    await writeDraft({ message: 'first' });
    api.companies.delete(company.id);
    await reconnectStore(store, api);

    expect(getQueue()).toEqual([]);
    expect(device.listStoredKeys('drafts/')).toEqual([]);
  });
});
