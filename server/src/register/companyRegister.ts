import type { RegisterRecord } from '@treuva/domain/contract/register';

/** Both methods resolve to an empty list for no match, and reject if the provider fails. */
export interface CompanyRegister {
  /** `uid` has the form `CHE-123.456.789`. */
  findByUid(uid: string): Promise<RegisterRecord[]>;
  searchByName(name: string): Promise<RegisterRecord[]>;
}
