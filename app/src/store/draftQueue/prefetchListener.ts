import { isAnyOf, type UnknownAction } from '@reduxjs/toolkit';
import { MAX_PAGE_SIZE } from '@treuva/domain/contract/pagination';
import { hasPermission } from '@treuva/domain/roles';
import { MAX_CACHED_PAGE_COUNT } from '../../services/baseService';
import { companyService } from '../../services/company';
import { contactImportService } from '../../services/contactImport';
import { contactService } from '../../services/contacts';
import { FRESH_READ } from '../../services/invoiceEditor';
import { invoiceService } from '../../services/invoices';
import { itemService } from '../../services/items';
import { selectIsOnline } from '../slices/connectivity';
import { selectMembership, updateSession } from '../slices/session';
import type { AppDispatch, StartListening } from '../store';

const DEBOUNCE_MS = 200;

// The offline cache is keyed by URL, so these must equal the inputs of the two picker sheets.
const CUSTOMERS_INPUT = { type: 'customer', limit: MAX_PAGE_SIZE } as const;
const ITEMS_INPUT = { limit: MAX_PAGE_SIZE };

const { listContacts, createContact, updateContact, deleteContact } = contactService.endpoints;
const { listItems, createItem, updateItem, deleteItem } = itemService.endpoints;

const changesContacts = isAnyOf(
  createContact.matchFulfilled,
  updateContact.matchFulfilled,
  deleteContact.matchFulfilled,
  contactImportService.endpoints.importContacts.matchFulfilled,
);
const changesItems = isAnyOf(
  createItem.matchFulfilled,
  updateItem.matchFulfilled,
  deleteItem.matchFulfilled,
);

type PageFetcher = (
  options: typeof FRESH_READ & { direction?: 'forward' },
) => Promise<{ isSuccess: boolean; hasNextPage: boolean; data?: { pages: unknown[] } }>;

async function fetchPages(fetchPage: PageFetcher): Promise<void> {
  let result = await fetchPage(FRESH_READ);
  while (
    result.isSuccess &&
    result.hasNextPage &&
    (result.data?.pages.length ?? 0) < MAX_CACHED_PAGE_COUNT
  ) {
    result = await fetchPage({ ...FRESH_READ, direction: 'forward' });
  }
}

/** Fills the offline cache with what the editor needs, even if no screen has shown it yet. */
export function addPrefetchListener(startListening: StartListening): void {
  function addPrefetch(
    predicate: (action: UnknownAction) => boolean,
    prefetch: (dispatch: AppDispatch) => Promise<unknown>,
  ) {
    startListening({
      predicate,
      async effect(_action, { dispatch, getState, cancelActiveListeners, delay }) {
        cancelActiveListeners();
        await delay(DEBOUNCE_MS);
        const role = selectMembership(getState())?.role;
        if (!role || !hasPermission(role, 'drafts.write') || !selectIsOnline(getState())) return;
        await prefetch(dispatch);
      },
    });
  }

  // The session is updated at start, on reconnecting and on each return to the foreground.
  addPrefetch(updateSession.match, dispatch =>
    Promise.all([
      dispatch(companyService.endpoints.getCompany.initiate(undefined, FRESH_READ)),
      // An offline Save opens the invoice list.
      dispatch(invoiceService.endpoints.listInvoices.initiate({}, { subscribe: false })),
    ]),
  );
  addPrefetch(isAnyOf(updateSession, changesContacts), dispatch =>
    fetchPages(options => dispatch(listContacts.initiate(CUSTOMERS_INPUT, options))),
  );
  addPrefetch(isAnyOf(updateSession, changesItems), dispatch =>
    fetchPages(options => dispatch(listItems.initiate(ITEMS_INPUT, options))),
  );
}
