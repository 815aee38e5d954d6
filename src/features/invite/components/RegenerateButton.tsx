import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { showFailure } from '@/features/saving/failureText';
import { regenerateCode } from '../calls';

export function RegenerateButton({ code }: { code: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <ConfirmSheet
      title={t('clients.regenerateTitle')}
      text={t('clients.regenerateText', { code })}
      verb={t('clients.regenerate')}
      onConfirm={() => regenerateCode().catch(showFailure)}
    >
      {(ask) => (
        <Button variant="outline" icon="refresh" label={t('clients.regenerate')} onPress={ask} />
      )}
    </ConfirmSheet>
  );
}
