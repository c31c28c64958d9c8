export const LANGUAGES = ['en', 'es'] as const;

export type Language = (typeof LANGUAGES)[number];

/** Returns Spanish for any Spanish BCP 47 tag (`es`, `es-MX`, `es-419`), otherwise English. */
export function resolveLanguage(languageTag: string): Language {
  return /^es([-_]|$)/i.test(languageTag) ? 'es' : 'en';
}
