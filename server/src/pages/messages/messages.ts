import type { Language } from '../language.js';
import { en } from './en.js';
import { fr } from './fr.js';

export type Messages = typeof en;

export const MESSAGES: Record<Language, Messages> = { en, fr };
