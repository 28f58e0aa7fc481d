import { contactEndpoints } from '@treuva/domain/contract/contacts';
import type { Feature } from '../features';
import { bindRoutes } from '../http/route';
import { deleteContact } from './deleteContact';
import { createContact, updateContact } from './editContacts';
import { listContacts } from './listContacts';
import { getContact } from './queries';

export const contactFeature: Feature = {
  routes: bindRoutes(contactEndpoints, {
    listContacts,
    createContact,
    getContact,
    updateContact,
    deleteContact,
  }),
};
