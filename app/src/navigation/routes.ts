import { useNavigation, type NavigatorScreenParams } from '@react-navigation/native';
import type { StackNavigationProp } from '@react-navigation/stack';
import type { BankRoutes } from '../screens/bank/routes';
import type { BookRoutes } from '../screens/books/routes';
import type { CompanyExportRoutes } from '../screens/companyExport/routes';
import type { ContactRoutes } from '../screens/contacts/routes';
import type { DeliveryRoutes } from '../screens/deliveries/routes';
import type { DocumentRoutes } from '../screens/documents/routes';
import type { ExpenseRoutes } from '../screens/expenses/routes';
import type { FileRoutes } from '../screens/files/routes';
import type { HomeRoutes } from '../screens/home/routes';
import type { InvoiceEditorRoutes } from '../screens/invoiceEditor/routes';
import type { InvoiceRoutes } from '../screens/invoices/routes';
import type { ItemRoutes } from '../screens/items/routes';
import type { OnboardingRoutes } from '../screens/onboarding/routes';
import type { SettingsRoutes } from '../screens/settings/routes';
import type { TeamRoutes } from '../screens/team/routes';
import type { VatRoutes } from '../screens/vat/routes';

export type TabRoutes = {
  Home: undefined;
  Invoices: undefined;
  DocuBox: undefined;
  More: undefined;
};

export type RootRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  SignIn: undefined;
  Onboarding: undefined;
} & BankRoutes &
  BookRoutes &
  CompanyExportRoutes &
  ContactRoutes &
  DeliveryRoutes &
  DocumentRoutes &
  ExpenseRoutes &
  FileRoutes &
  HomeRoutes &
  InvoiceEditorRoutes &
  InvoiceRoutes &
  ItemRoutes &
  OnboardingRoutes &
  SettingsRoutes &
  TeamRoutes &
  VatRoutes;

export interface ScreenProps<Name extends keyof RootRoutes> {
  route: { params: RootRoutes[Name] };
}

/** Inside a sheet's children only `navigate` and `goBack` are available. */
export function useAppNavigation() {
  return useNavigation<StackNavigationProp<RootRoutes>>();
}
