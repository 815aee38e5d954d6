import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { ConfirmSheet } from '@/components/ConfirmSheet';

type Props = { what: 'dictate.discard' | 'review.discard'; onDiscard(): void };

/** Throws away unsaved work, after asking. */
export function DiscardButton({ what, onDiscard }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <ConfirmSheet
      title={t(`${what}.title`)}
      text={t(`${what}.text`)}
      verb={t('common.discard')}
      onConfirm={onDiscard}
    >
      {(ask) => (
        <Button variant="plain" icon="trash-outline" label={t(`${what}.label`)} onPress={ask} />
      )}
    </ConfirmSheet>
  );
}
