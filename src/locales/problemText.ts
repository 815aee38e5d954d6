import type { Problem } from '@/core/problems';
import { i18n } from './i18n';

/** A problem as a sentence in the app's language. */
export const problemText = ({ code, field = '', limit = 0 }: Problem): string =>
  i18n.t(`problems.${code}`, { field, limit });
