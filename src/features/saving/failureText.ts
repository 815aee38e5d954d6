import { ApiError } from '@/api/client';
import { showToast } from '@/components/Toast';
import { ProblemError, type Problem } from '@/core/problems';
import { i18n } from '@/locales/i18n';
import { refusalText } from '@/locales/problemText';

export const problemOf = (error: unknown): Problem | null =>
  error instanceof ProblemError || error instanceof ApiError ? error.problem : null;

/** Why a write or a call failed, in words that say what to do next. */
export function failureText(error: unknown): string {
  const problem = problemOf(error);
  if (problem) return refusalText(problem);
  return i18n.t(error instanceof ApiError ? 'common.needsSignal' : 'common.saveFailed');
}

export const showFailure = (error: unknown): void =>
  showToast({ text: failureText(error), failure: true });
