export const LANGUAGES = ['en', 'de', 'es', 'fr', 'id', 'pt', 'ar', 'hi'] as const;
export type Language = (typeof LANGUAGES)[number];
