import type { Request } from 'express';

const LANGUAGES = ['fr', 'en'] as const;
export type Language = (typeof LANGUAGES)[number];

/** The app passes its own language as `lang`. Otherwise the browser's preference decides. */
export function getLanguage(request: Request): Language {
  const candidates = [request.query.lang, request.acceptsLanguages(...LANGUAGES)];
  return candidates.find(isLanguage) ?? 'en';
}

function isLanguage(value: unknown): value is Language {
  return LANGUAGES.some((language) => language === value);
}
