import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { showFailure } from '@/features/saving/failureText';
import { regenerateCode } from '../calls';

export function RegenerateButton({ code }: { code: string }): ReactElement {
  const { t } = useTranslation();
  const [asking, setAsking] = useState(false);
  const close = (): void => setAsking(false);
  const regenerate = (): Promise<void> => regenerateCode().catch(showFailure).then(close);
  return (
    <>
      <Button
        variant="outline"
        icon="refresh"
        label={t('clients.regenerate')}
        onPress={() => setAsking(true)}
      />
      {asking && (
        <ConfirmSheet
          title={t('clients.regenerateTitle')}
          text={t('clients.regenerateText', { code })}
          verb={t('clients.regenerate')}
          onConfirm={regenerate}
          onClose={close}
        />
      )}
    </>
  );
}
