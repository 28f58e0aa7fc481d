import { tokenizeText } from './tokenize';

export interface SearchableDocument {
  fileName: string;
  tags: string[];
  ocrText: string | null;
  /** The second OCR engine's reading, which is searched but not displayed. */
  alternativeText: string | null;
}

/** Ordered by preference as the source of a snippet. */
export function listSearchableTexts(document: SearchableDocument): string[] {
  const { ocrText, fileName, tags, alternativeText } = document;
  return [ocrText ?? '', fileName, tags.join(' · '), alternativeText ?? ''];
}

export function listIndexWords(document: SearchableDocument): string[] {
  const tokens = listSearchableTexts(document).flatMap(tokenizeText);
  return [...new Set(tokens.map(({ word }) => word))];
}
