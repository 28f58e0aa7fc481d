import { contactEndpoints } from '@treuva/domain/contract/contacts';
import type { Feature } from '../features';
import { bindRoutes } from '../http/route';
import { createContact } from './editContacts';
import { getContact } from './queries';

export const contactFeature: Feature = {
  routes: bindRoutes(contactEndpoints, { createContact, getContact }),
};
