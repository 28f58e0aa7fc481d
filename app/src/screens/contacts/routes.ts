import type { ScreenDefinitions } from '../../navigation/screenDefinitions';

export type ContactRoutes = {
  Contacts: undefined;
  ContactDetail: { contactId: string };
  ContactEditor: { contactId?: string } | undefined;
  ContactImport: undefined;
};

export const contactScreens: ScreenDefinitions<ContactRoutes> = {};
