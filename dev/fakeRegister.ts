import type { RegisterRecord } from '@treuva/domain/contract/register';
import type { CompanyRegister } from '../server/src/register/companyRegister';

/** Searching for this name simulates an outage. */
export const OUTAGE_QUERY = 'outage';

export const REGISTER_RECORDS: RegisterRecord[] = [
  {
    uid: 'CHE-123.456.789',
    legalName: 'Muster AG',
    legalForm: 'AG',
    seat: 'Zürich',
    address: {
      street: 'Bahnhofstrasse',
      buildingNumber: '1',
      zip: '8001',
      city: 'Zürich',
      country: 'CH',
    },
    vatNumber: 'CHE-123.456.789',
  },
  {
    uid: 'CHE-100.000.006',
    legalName: 'Muster Velo & Sport',
    legalForm: 'Einzelunternehmen',
    seat: 'Köniz',
    address: {
      street: 'Musterweg',
      buildingNumber: '7a',
      zip: '3084',
      city: 'Wabern',
      country: 'CH',
    },
    vatNumber: null,
  },
  {
    uid: 'CHE-123.456.788',
    legalName: 'Atelier Exemple Sàrl',
    legalForm: 'GmbH',
    seat: 'Lausanne',
    address: {
      street: 'Rue du Lac',
      buildingNumber: '12',
      zip: '1003',
      city: 'Lausanne',
      country: 'CH',
    },
    vatNumber: 'CHE-123.456.788',
  },
];

export const fakeRegister: CompanyRegister = {
  findByUid: uid => Promise.resolve(REGISTER_RECORDS.filter(record => record.uid === uid)),
  searchByName(name) {
    const query = name.toLowerCase();
    if (query === OUTAGE_QUERY) return Promise.reject(new Error('Simulated register outage'));
    return Promise.resolve(
      REGISTER_RECORDS.filter(record => record.legalName.toLowerCase().includes(query)),
    );
  },
};
