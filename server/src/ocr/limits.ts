export const MAX_PAGES = 100;
export const PAGE_TIMEOUT_MS = 120_000;
export const MAX_RESIDENT_BYTES = 1_500_000_000;

/** A larger picture is scaled down to this before recognition. A 12 MP photo stays as it is. */
export const MAX_WORKING_PIXELS = 12_500_000;

/** A dense A4 table has about 400 text boxes. Beyond the limit, the shortest are skipped. */
export const MAX_BOXES_PER_PAGE = 800;

/** A full A4 page of small print has about 15,000 characters. */
export const MAX_CHARACTERS_PER_PAGE = 30_000;
