import type { Language } from '@treuva/domain/languages';
import { GERMAN_TEXTS } from './de';
import type { DocumentTexts } from './documentTexts';
import { ENGLISH_TEXTS } from './en';
import { FRENCH_TEXTS } from './fr';
import { ITALIAN_TEXTS } from './it';

export const TEXTS_BY_LANGUAGE: Record<Language, DocumentTexts> = {
  de: GERMAN_TEXTS,
  fr: FRENCH_TEXTS,
  it: ITALIAN_TEXTS,
  en: ENGLISH_TEXTS,
};
