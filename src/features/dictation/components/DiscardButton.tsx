import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { ConfirmSheet } from '@/components/ConfirmSheet';

type Props = { what: 'dictate.discard' | 'review.discard'; onDiscard(): void };

/** Throws away unsaved work, after asking. */
export function DiscardButton({ what, onDiscard }: Props): ReactElement {
  const { t } = useTranslation();
  const [asking, setAsking] = useState(false);
  return (
    <>
      <Button
        variant="plain"
        icon="trash-outline"
        label={t(`${what}.label`)}
        onPress={() => setAsking(true)}
      />
      {asking && (
        <ConfirmSheet
          title={t(`${what}.title`)}
          text={t(`${what}.text`)}
          verb={t('common.discard')}
          onConfirm={onDiscard}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
