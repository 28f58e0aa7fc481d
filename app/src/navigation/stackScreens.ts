import { bankScreens } from '../screens/bank/routes';
import { bookScreens } from '../screens/books/routes';
import { companyExportScreens } from '../screens/companyExport/routes';
import { contactScreens } from '../screens/contacts/routes';
import { deliveryScreens } from '../screens/deliveries/routes';
import { documentScreens } from '../screens/documents/routes';
import { expenseScreens } from '../screens/expenses/routes';
import { fileScreens } from '../screens/files/routes';
import { homeScreens } from '../screens/home/routes';
import { invoiceEditorScreens } from '../screens/invoiceEditor/routes';
import { invoiceScreens } from '../screens/invoices/routes';
import { itemScreens } from '../screens/items/routes';
import { onboardingScreens } from '../screens/onboarding/routes';
import { settingsScreens } from '../screens/settings/routes';
import { teamScreens } from '../screens/team/routes';
import { vatScreens } from '../screens/vat/routes';

/** Every screen that can be pushed above the tabs. */
export const stackScreens = {
  ...bankScreens,
  ...bookScreens,
  ...companyExportScreens,
  ...contactScreens,
  ...deliveryScreens,
  ...documentScreens,
  ...expenseScreens,
  ...fileScreens,
  ...homeScreens,
  ...invoiceEditorScreens,
  ...invoiceScreens,
  ...itemScreens,
  ...onboardingScreens,
  ...settingsScreens,
  ...teamScreens,
  ...vatScreens,
};
