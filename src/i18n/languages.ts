import { LANGUAGES, type Language } from '../modules/content/types';

export const LANGUAGE_NAMES: Record<Language, string> = {
  fi: 'Suomi',
  sv: 'Svenska',
  en: 'English',
};

/** The first supported language among the device's `languageTags`, region ignored. */
export function pickLanguage(languageTags: readonly string[]): Language {
  const supported = languageTags.flatMap(
    tag => LANGUAGES.find(language => language === tag.toLowerCase().split(/[-_]/)[0]) ?? [],
  );
  return supported[0] ?? 'fi';
}
