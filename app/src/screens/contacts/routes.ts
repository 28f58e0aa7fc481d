import type { ScreenDefinitions } from '../../navigation/screenDefinitions';
import { ContactDetailScreen } from './ContactDetailScreen';
import { ContactEditorScreen } from './ContactEditorScreen';
import { ContactImportScreen } from './ContactImportScreen';
import { ContactsScreen } from './ContactsScreen';

export type ContactRoutes = {
  Contacts: undefined;
  ContactDetail: { contactId: string };
  ContactEditor: { contactId?: string } | undefined;
  ContactImport: undefined;
};

export const contactScreens: ScreenDefinitions<ContactRoutes> = {
  Contacts: { component: ContactsScreen },
  ContactDetail: { component: ContactDetailScreen },
  ContactEditor: { component: ContactEditorScreen, isEditor: true },
  ContactImport: { component: ContactImportScreen },
};
