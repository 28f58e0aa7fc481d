import type { Language } from '../languages';

/** A text that both the app and the server's exports show. */
export type LocalizedText = Record<Language, string>;

export function defineText(de: string, fr: string, it: string, en: string): LocalizedText {
  return { de, fr, it, en };
}
