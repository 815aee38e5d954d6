import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, Platform } from 'react-native';
import { Button } from '@/components/Button';
import { Callout } from '@/components/Callout';
import type { Trouble } from '../recorder';

/** Why recording stopped, or could not start, and what to do about it. */
export function TroubleNote({ trouble }: { trouble: Trouble }): ReactElement {
  const { t } = useTranslation();
  return (
    <Callout tone="warn" text={t(`dictate.trouble.${trouble}`)}>
      {trouble === 'denied' && Platform.OS !== 'web' && (
        <Button
          variant="outline"
          label={t('dictate.openSettings')}
          onPress={() => Linking.openSettings()}
        />
      )}
    </Callout>
  );
}
