import type { ImportField } from '../contract/contactImport';
import type { ContactKind, ContactType } from '../contract/contacts';
import type { Language } from '../languages';
import { createLookup, splitWords } from './dictionary';

/** The headings of Google, Outlook, Thunderbird and bexio, and everyday words in de, fr, it and en. */
export const findField = createLookup<ImportField>({
  name: `name 1, full name, display name, contact, contact name, contact person, customer, customer name,
    client name, supplier, anzeigename, vollständiger name, vor- und nachname, name und vorname,
    name vorname, vorname name, kontakt, kontaktname, kontaktperson, kunde, kundenname, lieferant,
    nom, nom 1, nom complet, nom et prénom, nom à afficher, nom du client, personne de contact,
    client, fournisseur, nome, nome 1, nome completo, nome e cognome, nominativo, contatto,
    cliente, fornitore`,
  secondName: 'name 2, nom 2, nome 2, firmenzusatz',
  company: `company name, business name, organization, organization name, organization 1 name,
    organisation, organisation name, firma, firmenname, unternehmen, société, entreprise,
    raison sociale, nom de l'entreprise, nom de la société, società, azienda, ditta,
    ragione sociale, organizzazione`,
  firstName: 'first, given name, forename, vorname, kontaktperson 1 vorname, prénom',
  lastName: `last, family name, surname, nachname, familienname, kontaktperson 1 nachname,
    nom de famille, cognome`,
  email: `mail, e-mail address, e-mail-adresse, mailadresse, courriel, adresse e-mail, adresse mail,
    adresse de messagerie, adresse électronique, indirizzo e-mail, posta elettronica,
    indirizzo posta elettronica, indirizzo di posta elettronica`,
  phone: `tel, telephone, mobile, mobile phone, cell, cell phone, telefon, telefonnummer,
    haupttelefon, festnetz, mobil, mobiltelefon, mobilnummer, natel, natelnummer, handy,
    handynummer, tél. mobile, téléphone mobile, téléphone portable, portable, numéro de téléphone,
    telefono, numero di telefono, cellulare`,
  street: `address, street address, address line, strasse, str, strasse und nr, strasse nr,
    strasse und hausnummer, adresse, adresszeile, anschrift, rue, rue et numéro, via, indirizzo`,
  buildingNumber: `house number, house no, street number, hausnummer, haus-nr, nr, no, n, nummer,
    numéro, numéro de rue, numero civico, civico`,
  addressSupplement: `extended address, po box, address po box, adresszusatz, postfach,
    complément d'adresse, case postale, boîte postale, casella postale`,
  zip: 'zip code, postcode, postal code, plz, postleitzahl, npa, code postal, cap, nap, codice postale',
  city: `town, ort, ortschaft, wohnort, stadt, plz ort, plz und ort, ville, localité, lieu,
    npa localité, città, località, luogo, comune, npa località`,
  country: `country code, country/region, land, ländercode, land/region, pays, pays/région, paese,
    paese/area geografica, nazione`,
  uid: `uid-nr, uid-nummer, vat number, vat no, vat id, mwst-nr, mwst-nummer, ust-idnr, ide,
    numéro ide, n° ide, numéro tva, numéro de tva, n° tva, no tva, idi, numero idi, numero iva,
    partita iva`,
  iban: 'iban-nr, iban-nummer, qr-iban',
  kind: 'kontaktart, kontakttyp, contact type, type de contact, tipo di contatto',
  type: `category, categories, relationship, typ, kategorie, kategorien, beziehung, categoria, tipo`,
  language: 'sprache, korrespondenzsprache, langue, lingua',
  paymentTermDays: `payment term, payment terms, zahlungsfrist, zahlungsfrist tage, zahlungsziel,
    délai de paiement, termine di pagamento`,
});

/** Words that tell apart several addresses, phone numbers or e-mail addresses in one file. */
export const findQualifier = createLookup({
  main: 'primary, default, value, number, nummer, nr, no, principal, principale',
  business: `work, office, company, billing, geschäftlich, geschäft, dienstlich, firma, büro, bureau,
    professionnel, société, ufficio, uff, lavoro`,
  home: 'private, privat, domicile, privé, abitazione, ab, casa, privato',
  other: 'secondary, weitere, weiterer, weiteres, autre, altro, altra',
});

export const findKind = createLookup<ContactKind>({
  company:
    'org, organization, organisation, firma, unternehmen, entreprise, société, azienda, ditta',
  person: `individual, private, privat, privatperson, personne, privé, particulier, persona, privato`,
});

export const findType = createLookup<ContactType>({
  customer: 'customers, kunde, kundin, kunden, debitor, client, clients, cliente, clienti',
  supplier: `suppliers, vendor, lieferant, lieferantin, lieferanten, kreditor, fournisseur,
    fournisseurs, fornitore, fornitori`,
  both: 'beide, beides, deux, entrambi',
});

export const findLanguage = createLookup<Language>({
  de: 'd, deutsch, german, allemand, tedesco',
  fr: 'f, französisch, french, français, francese',
  it: 'i, italienisch, italian, italien, italiano',
  en: 'e, englisch, english, anglais, inglese',
});

const LEGAL_FORM_WORDS = new Set(
  splitWords(`AG GmbH KG KlG SA Sàrl Sagl SAS Srl SpA SNC Ltd LLC Inc Co Cie Genossenschaft Verein
    Stiftung Association Fondation Coopérative Associazione Fondazione Cooperativa`),
);

/** `word` must be folded. */
export function isLegalFormWord(word: string): boolean {
  return LEGAL_FORM_WORDS.has(word);
}
