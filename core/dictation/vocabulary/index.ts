import type { Language } from '@/core/languages';
import { en } from './en';
import { es } from './es';
import type { Vocabulary } from './terms';

export const VOCABULARIES: Record<Language, Vocabulary> = { en, es };
