import { contactImportEndpoints } from '@treuva/domain/contract/contactImport';
import type { Feature } from '../features';
import { bindRoutes } from '../http/route';
import { importContacts, previewContactImport } from './importContacts';

export const contactImportFeature: Feature = {
  routes: bindRoutes(contactImportEndpoints, { previewContactImport, importContacts }),
};
