import type { Language } from '../domain/language';
import { en, type Messages } from './en';
import { es } from './es';

export const MESSAGES: Record<Language, Messages> = { en, es };

/** Each language is named in itself, so that a parent can find theirs from the other. */
export const LANGUAGE_NAMES: Record<Language, string> = { en: 'English', es: 'Español' };

export const APP_NAME = 'Lorito';
