import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { goBack } from '@/components/goBack';
import { hideToast, showToast } from '@/components/Toast';
import { useElapsed } from '@/components/useElapsed';
import { useWrite } from '@/features/saving/useWrite';
import { confirmVisit } from '../actions';
import { checkRow } from '../rows';
import type { Review } from '../useReview';

type Props = { review: Review; onInvalid(rowId: string): void };

/** Confirm appears where Stop or Sort now just was, and a second tap on those must not land on it. */
const ARMING_MS = 400;

export function ConfirmButton({ review, onInvalid }: Props): ReactElement {
  const { t } = useTranslation();
  const write = useWrite();
  // The screen can still be tapped while it slides away.
  const confirmed = useRef(false);
  const { id, draft, status } = review.visit;
  const armed = useElapsed(ARMING_MS);

  // An Undo must not outlive the rows that it acts on.
  useEffect(() => () => void (confirmed.current || hideToast()), []);

  async function confirm(): Promise<void> {
    if (confirmed.current) return;
    const checked = review.rows.map((row) => checkRow(row).valid);
    const invalid = review.rows[checked.indexOf(undefined)];
    if (invalid) {
      showToast({ text: t('review.fixFirst') });
      return onInvalid(invalid.id);
    }
    const rows = checked.flatMap((row) => (row ? { ...row, doubts: [] } : []));
    await write(
      (action) => confirmVisit(action, id, { rows, sortedLength: draft?.sortedLength ?? 0 }),
      () => {
        confirmed.current = true;
        showToast({ text: t(status === 'done' ? 'review.corrected' : 'review.confirmed') });
        goBack('/route');
        review.discard();
      },
    );
  }

  return (
    <Button
      grow
      variant="good"
      icon="checkmark"
      label={t('review.confirm')}
      disabled={!armed}
      onPress={confirm}
    />
  );
}
