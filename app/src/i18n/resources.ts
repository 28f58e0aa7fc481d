import type { Language } from '@treuva/domain/languages';
import type { FailureCode } from '../api/requestError';
import { de } from './locales/de';
import { en } from './locales/en';
import { fr } from './locales/fr';
import { it } from './locales/it';

type FeatureTexts = typeof en;

export type Translation = FeatureTexts & { errors: Record<FailureCode, string> };

/** Each feature's file translates its own error codes. They are merged under `errors`. */
function buildResource(features: FeatureTexts): { translation: Translation } {
  const errorEntries = Object.values(features).flatMap(({ errors }) =>
    Object.entries<string>(errors),
  );
  const errors = Object.fromEntries(errorEntries) as Translation['errors'];
  return { translation: { ...features, errors } };
}

export const resources: Record<Language, { translation: Translation }> = {
  de: buildResource(de),
  fr: buildResource(fr),
  it: buildResource(it),
  en: buildResource(en),
};
