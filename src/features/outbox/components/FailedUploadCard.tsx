import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '@/auth/store';
import { Button, ButtonRow } from '@/components/Button';
import { Callout } from '@/components/Callout';
import { Card } from '@/components/Card';
import { Fact } from '@/components/Fact';
import { Text } from '@/components/Text';
import { showFailure } from '@/features/saving/failureText';
import { useFormat } from '@/locales/format';
import { refusalText } from '@/locales/problemText';
import type { FailedUpload } from '../reads';

/** A photo is deleted only from its own screen, where it can be seen. */
export function FailedUploadCard({ upload }: { upload: FailedUpload }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { engine } = useSession();
  const { id, problem, takenAt, note } = upload;
  return (
    <Card>
      <Callout tone="brand" text={problem ? refusalText(problem) : t('outbox.uploadFailed')} />
      <Fact icon="image-outline" label={t('outbox.entities.photo')} text={format.moment(takenAt)} />
      {!!note && <Text selectable>{note}</Text>}
      <ButtonRow>
        <Button
          grow
          label={t('outbox.retry')}
          onPress={() => engine.retryPhoto(id).catch(showFailure)}
        />
        <Button
          grow
          variant="outline"
          label={t('outbox.openPhoto')}
          onPress={() => router.navigate(`/photo/${id}`)}
        />
      </ButtonRow>
    </Card>
  );
}
