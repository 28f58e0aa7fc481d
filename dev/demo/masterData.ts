import type { Input } from '@treuva/domain/contract/endpoints';
import type { Language } from '@treuva/domain/languages';
import type { Role } from '@treuva/domain/roles';

export const TEAM: Record<Role, { email: string; displayName: string }> = {
  owner: { email: 'owner@treuva.test', displayName: 'Nora Caduff' },
  admin: { email: 'admin@treuva.test', displayName: 'Jonas Widmer' },
  member: { email: 'member@treuva.test', displayName: 'Léa Favre' },
  viewer: { email: 'viewer@treuva.test', displayName: 'Peter Caduff' },
  operator: { email: 'operator@treuva.test', displayName: 'Sandra Bianchi' },
};

export const COMPANY = {
  legalName: 'Lindenblatt Studio GmbH',
  legalForm: 'GmbH',
  seat: 'Zürich',
  address: { street: 'Josefstrasse', buildingNumber: '92', zip: '8005', city: 'Zürich' },
  qrIban: 'CH4431999123000889012',
  replyToEmail: 'buero@lindenblatt.test',
  reminderFeeChf: '20.00',
} satisfies Input<'createCompany'>;

/** The Operator's second client: a sole proprietor without VAT. */
export const SECOND_COMPANY = {
  legalName: 'Roth Gartenpflege',
  legalForm: 'Einzelunternehmen',
  seat: 'Luzern',
  uid: null,
  vatRegistered: false,
  address: { street: 'Rebhalde', buildingNumber: '4', zip: '6006', city: 'Luzern' },
} satisfies Input<'createCompany'>;

export const LOGO_SVG = `<svg xmlns="http://www.w3.org/2000/svg" width="400" height="400" viewBox="0 0 100 100">
  <circle cx="50" cy="50" r="50" fill="#2F6B4F"/>
  <path d="M50 16C30 32 22 46 26 59c3 10 14 14 24 9 10 5 21 1 24-9 4-13-4-27-24-43z" fill="#FFF"/>
  <path d="M50 36v32M50 58l-11-9M50 58l11-9" stroke="#2F6B4F" stroke-width="3" stroke-linecap="round"/>
  <path d="M50 68v15" stroke="#FFF" stroke-width="4" stroke-linecap="round"/>
</svg>`;

function defineCustomer(
  name: string,
  mailDomain: string,
  postalAddress: string,
  language: Language = 'de',
): Input<'createContact'> {
  const [street, buildingNumber, zip, city] = postalAddress.split(', ');
  return {
    name,
    email: `info@${mailDomain}.test`,
    address: { street, buildingNumber, zip, city },
    language,
  };
}

export const CUSTOMERS: Input<'createContact'>[] = [
  defineCustomer('Bäckerei Aeschlimann AG', 'aeschlimann', 'Marktgasse, 28, 3011, Bern'),
  defineCustomer('Hotel Seerose', 'seerose', 'Seestrasse, 114, 6354, Vitznau'),
  defineCustomer('Keller Holzbau GmbH', 'keller-holzbau', 'Sägereiweg, 3, 8400, Winterthur'),
  defineCustomer('Praxis am Rhein', 'praxis-rhein', 'Rheingasse, 17, 4058, Basel'),
  defineCustomer('Domaine des Coteaux SA', 'coteaux', 'Route du Vignoble, 8, 1096, Cully', 'fr'),
  defineCustomer(
    'Horlogerie Perret Sàrl',
    'perret',
    'Rue du Parc, 41, 2300, La Chaux-de-Fonds',
    'fr',
  ),
  defineCustomer('Caffè Ceresio Sagl', 'ceresio', 'Via Nassa, 22, 6900, Lugano', 'it'),
  {
    ...defineCustomer(
      'Northlight Analytics AG',
      'northlight',
      'Baarerstrasse, 75, 6300, Zug',
      'en',
    ),
    paymentTermDays: 60,
  },
  {
    ...defineCustomer(
      'Stiftung Kulturhaus Säntis',
      'kulturhaus',
      'Museumstrasse, 9, 9000, St. Gallen',
    ),
    paymentTermDays: 45,
  },
  {
    ...defineCustomer('Mila Đorđević', 'djordjevic', 'Hardturmstrasse, 130, 8005, Zürich'),
    kind: 'person',
    firstName: 'Mila',
    lastName: 'Đorđević',
  },
];

/** `typicalQuantity` is the mean quantity on a generated invoice line. */
export const ITEMS: (Input<'createItem'> & { typicalQuantity: number })[] = [
  {
    name: 'Beratung',
    description: 'Strategie und Konzept',
    unit: 'h',
    unitPriceChf: '180',
    typicalQuantity: 8,
  },
  {
    name: 'Gestaltung',
    unit: 'h',
    unitPriceChf: '150',
    variants: [
      { name: 'Senior', priceOverrideChf: '175' },
      { name: 'Junior', priceOverrideChf: '110' },
    ],
    typicalQuantity: 18,
  },
  { name: 'Webentwicklung', unit: 'h', unitPriceChf: '165', typicalQuantity: 20 },
  {
    name: 'Workshop',
    description: 'Ein Tag, bis zu zehn Personen',
    unitPriceChf: '1950',
    discountPct: '10',
    typicalQuantity: 1,
  },
  { name: 'Hosting und Wartung', unit: 'Mt.', unitPriceChf: '85', typicalQuantity: 6 },
  {
    name: 'Markenhandbuch',
    type: 'product',
    description: 'Gedruckt, 64 Seiten',
    unit: 'Stk.',
    unitPriceChf: '42.50',
    vatRate: '2.6',
    typicalQuantity: 20,
  },
];
