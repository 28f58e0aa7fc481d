export type VatTables = Record<never, never>;
