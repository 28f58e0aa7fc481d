import { MAX_PAGE_SIZE } from '@treuva/domain/contract/pagination';
import { useEffect } from 'react';
import { useIsOnline } from '../../hooks/useIsOnline';
import { contactService } from '../../services/contacts';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectScope } from '../../store/slices/session';

const MAX_PAGE_COUNT = 5;

async function prefetchCustomers(dispatch: ReturnType<typeof useAppDispatch>): Promise<void> {
  const { initiate } = contactService.endpoints.listContacts;
  // The offline cache is keyed by URL, so this must equal the input of <ContactPickerSheet>.
  const input = { type: 'customer', limit: MAX_PAGE_SIZE } as const;
  let result = await dispatch(initiate(input, { subscribe: false }));
  for (let pageCount = 1; pageCount < MAX_PAGE_COUNT && result.hasNextPage; pageCount++) {
    result = await dispatch(initiate(input, { subscribe: false, direction: 'forward' }));
  }
}

/** Fills the offline cache, so the picker lists customers offline before it was ever opened. */
export function useCustomerPrefetch(): void {
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();
  const scope = useAppSelector(selectScope);
  useEffect(() => {
    if (isOnline && scope) void prefetchCustomers(dispatch);
  }, [dispatch, isOnline, scope]);
}
