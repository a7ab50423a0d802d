export const LANGUAGES = ['en', 'de'] as const;

export type Language = (typeof LANGUAGES)[number];

/** Returns the first supported language among `languageTags`, else English. */
export function findBestLanguage(languageTags: string[]): Language {
  const supportedLanguages = languageTags.flatMap(tag =>
    LANGUAGES.filter(language => tag.split('-')[0] === language),
  );
  return supportedLanguages[0] ?? 'en';
}
