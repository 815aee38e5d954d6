import { ApiError } from '@/api/client';
import { showToast } from '@/components/Toast';
import { ProblemError } from '@/core/problems';
import { i18n } from '@/locales/i18n';
import { refusalText } from '@/locales/problemText';

/** Why a write or a call failed, in words that say what to do next. */
export function failureText(error: unknown): string {
  if (!(error instanceof ProblemError || error instanceof ApiError)) {
    return i18n.t('common.saveFailed');
  }
  return error.problem ? refusalText(error.problem) : i18n.t('common.needsSignal');
}

export const showFailure = (error: unknown): void =>
  showToast({ text: failureText(error), failure: true });
