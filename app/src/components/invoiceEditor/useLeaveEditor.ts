import { useAppNavigation } from '../../navigation/routes';

/**
 * Returns a function that closes the editor and shows the result: the invoice's detail screen or,
 * for a null `invoiceId`, the list with the queued drafts.
 */
export function useLeaveEditor(): (invoiceId: string | null) => void {
  const navigation = useAppNavigation();
  return invoiceId => {
    if (!navigation.isFocused()) return;
    if (!invoiceId) return navigation.popTo('Tabs', { screen: 'Invoices' });
    const isAboveDetail = navigation.getState().routes.at(-2)?.name === 'InvoiceDetail';
    if (isAboveDetail) navigation.popTo('InvoiceDetail', { invoiceId });
    else navigation.replace('InvoiceDetail', { invoiceId });
  };
}
