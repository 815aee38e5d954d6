import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '@/auth/store';
import { Button } from '@/components/Button';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { goBack } from '@/components/goBack';
import { showFailure } from '@/features/saving/failureText';
import { useWrite } from '@/features/saving/useWrite';
import type { ListedPhoto } from '../reads';

/** Only whoever added a photo is offered this. */
export function DeletePhoto({ photo }: { photo: ListedPhoto }): ReactElement | null {
  const { t } = useTranslation();
  const { account, engine } = useSession();
  const write = useWrite();
  const { id, farmId, uploaderId } = photo;
  if (uploaderId && uploaderId !== account.id) return null;

  function remove(): Promise<void> {
    const leave = (): void => goBack(`/farm/${farmId}/photos`);
    return uploaderId
      ? write((action) => action.remove('photo', id), leave)
      : engine.discardPhoto(id).then(leave, showFailure);
  }

  return (
    <ConfirmSheet
      title={t('photos.deleteTitle')}
      text={t('photos.deleteText')}
      verb={t('common.delete')}
      onConfirm={remove}
    >
      {(ask) => (
        <Button variant="plain" icon="trash-outline" label={t('photos.delete')} onPress={ask} />
      )}
    </ConfirmSheet>
  );
}
