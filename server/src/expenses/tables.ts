export type ExpenseTables = Record<never, never>;
