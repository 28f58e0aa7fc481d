import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Failure } from '../../api/requestError';
import {
  getCurrentValues,
  hasUnsyncedChanges,
  type DraftLine,
  type DraftValues,
  type LocalDraft,
} from '../draftQueue/localDraft';
import { selectScope, updateSession } from './session';

/** The signed-in user's local drafts in all their companies, by `localId`. */
type DraftsState = Record<string, LocalDraft>;

const initialState: DraftsState = {};

/** Applies `update` to one draft, then drops the draft if it is closed and fully synced. */
function createDraftReducer<Payload = unknown>(
  update: (draft: LocalDraft, payload: Payload) => void,
) {
  return (state: DraftsState, { payload }: PayloadAction<Payload & { localId: string }>) => {
    const draft = state[payload.localId];
    if (!draft) return;
    update(draft, payload);
    if (!draft.isOpen && !hasUnsyncedChanges(draft)) delete state[payload.localId];
  };
}

function applyChanges(draft: LocalDraft, changes: Partial<DraftValues>): void {
  draft.editedValues = { ...getCurrentValues(draft), ...changes };
}

function createLinesReducer<Payload>(
  update: (lines: DraftLine[], payload: Payload) => DraftLine[],
) {
  return createDraftReducer<Payload>((draft, payload) =>
    applyChanges(draft, { lines: update(getCurrentValues(draft).lines, payload) }),
  );
}

function commitEditedValues(draft: LocalDraft): void {
  if (!draft.editedValues) return;
  draft.values = draft.editedValues;
  draft.editedValues = null;
  draft.needsSync = true;
  draft.failure = null;
}

export const draftsSlice = createSlice({
  name: 'drafts',
  initialState,
  reducers: {
    upsertDraft(state, { payload }: PayloadAction<LocalDraft>) {
      state[payload.localId] = payload;
    },
    /** What was typed when the app stopped counts as saved. */
    restoreDrafts(state, { payload }: PayloadAction<LocalDraft[]>) {
      for (const storedDraft of payload) {
        const draft = { ...storedDraft, isOpen: false };
        commitEditedValues(draft);
        state[draft.localId] ??= draft;
      }
    },

    editDraft: createDraftReducer<{ changes: Partial<DraftValues> }>((draft, { changes }) =>
      applyChanges(draft, changes),
    ),
    /** Replaces the line with the same key, or appends it. */
    upsertLine: createLinesReducer<{ line: DraftLine }>((lines, { line }) =>
      lines.some(({ key }) => key === line.key)
        ? lines.map(current => (current.key === line.key ? line : current))
        : [...lines, line],
    ),
    removeLine: createLinesReducer<{ key: string }>((lines, { key }) =>
      lines.filter(line => line.key !== key),
    ),
    moveLine: createLinesReducer<{ fromIndex: number; toIndex: number }>(
      (lines, { fromIndex, toIndex }) => {
        const reorderedLines = [...lines];
        reorderedLines.splice(toIndex, 0, ...reorderedLines.splice(fromIndex, 1));
        return reorderedLines;
      },
    ),
    discardEdits: createDraftReducer(draft => {
      draft.editedValues = null;
    }),
    /** Also gives a rejected draft another attempt. */
    commitEdits: createDraftReducer(draft => {
      commitEditedValues(draft);
      draft.failure = null;
    }),
    closeDraft: createDraftReducer(draft => {
      commitEditedValues(draft);
      draft.isOpen = false;
    }),
    discardDraft(state, { payload }: PayloadAction<{ localId: string }>) {
      delete state[payload.localId];
    },

    /** Builds the next request, unless one is pending or there is nothing to send. */
    prepareRequest: createDraftReducer<{ idempotencyKey: string }>((draft, { idempotencyKey }) => {
      const { contact, lines, ...details } = draft.values;
      if (draft.pendingRequest || draft.failure || !draft.needsSync || !contact) return;
      draft.needsSync = false;
      draft.pendingRequest = {
        idempotencyKey,
        fields: { ...details, contactId: contact.id, lines: lines.map(({ key, ...line }) => line) },
      };
    }),
    confirmRequest: createDraftReducer<{ version: number }>((draft, { version }) => {
      draft.version = version;
      draft.pendingRequest = null;
      draft.failure = null;
    }),
    /** After a temporary failure the request stays pending. */
    postponeRequest: createDraftReducer<{ failure: Failure }>((draft, { failure }) => {
      draft.failure = failure;
    }),
    /** With a null `failure`, the draft is sent again in a new request. */
    rejectRequest: createDraftReducer<{ failure: Failure | null }>((draft, { failure }) => {
      // A rejection of earlier values says nothing about values that were saved since.
      draft.failure = draft.needsSync ? null : failure;
      draft.needsSync = true;
      draft.pendingRequest = null;
    }),
    convertToConflictCopy: createDraftReducer<{ invoiceId: string }>((draft, { invoiceId }) => {
      draft.invoiceId = invoiceId;
      draft.version = null;
      draft.isConflictCopy = true;
    }),
  },
  extraReducers: builder =>
    builder.addCase(updateSession, (state, { payload: { profile } }) => {
      if (profile === undefined) return;
      for (const { localId, userId, companyId } of Object.values(state)) {
        const isMember = profile?.memberships.some(member => member.companyId === companyId);
        if (userId !== profile?.user.id || !isMember) delete state[localId];
      }
    }),
  selectors: {
    selectDraft: (state, localId: string) => state[localId],
    selectUnsyncedDrafts: createSelector(
      (state: DraftsState) => state,
      state => Object.values(state).filter(hasUnsyncedChanges),
    ),
  },
});

export const draftActions = draftsSlice.actions;
export const { selectDraft, selectUnsyncedDrafts } = draftsSlice.selectors;

/** The unsynced drafts of the current company. */
export const selectQueuedDrafts = createSelector(
  selectUnsyncedDrafts,
  selectScope,
  (drafts, scope) => drafts.filter(draft => draft.companyId === scope?.companyId),
);
