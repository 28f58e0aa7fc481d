import { bookEndpoints } from '@treuva/domain/contract/books';
import type { Feature } from '../features';
import { bindRoutes } from '../http/route';
import { listAccounts } from './chart';
import { listJournal } from './journalQueries';

export const bookFeature: Feature = {
  routes: bindRoutes(bookEndpoints, { listAccounts, listJournal }),
};
