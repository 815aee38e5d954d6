import type { ReactElement } from 'react';
import { useController, useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSession } from '@/auth/store';
import { Blank } from '@/components/Blank';
import { Chips } from '@/components/Chips';
import { FormText } from '@/components/FormFields';
import { goBack } from '@/components/goBack';
import { Labelled } from '@/components/Labelled';
import { Screen } from '@/components/Screen';
import { photoFileName } from '@/core/photos';
import { PHOTO_TAGS, type PhotoTag } from '@/core/records/entities';
import type { PictureSource } from '@/device/pictures';
import { FormPlace } from '@/features/places/components/PlaceField';
import { FormScreen } from '@/features/saving/components/FormScreen';
import { showFailure } from '@/features/saving/failureText';
import { useGate } from '@/features/saving/useGate';
import { useKeptForm } from '@/features/saving/useKeptForm';
import { draftKey, fetchPicture, photoDraft, queueDraft, type PhotoDraft } from '../drafts';
import type { Album } from '../reads';
import { usePicture } from '../usePicture';
import { Picture } from './Picture';
import { PictureSources } from './PictureSources';

/** First the picture, then what it shows. */
export function PhotoForm({ farmId, placeId }: Album): ReactElement {
  const { t } = useTranslation();
  const session = useSession();
  const mayWrite = useGate();
  const values: PhotoDraft = { photoId: '', tags: [], note: '', placeId: placeId ?? null };
  const form = useKeptForm({ key: draftKey(farmId), schema: photoDraft, values });
  const { control } = form;
  const photoId = useWatch({ control, name: 'photoId' });
  const frame = { title: t('photos.add'), help: t('photos.addHelp') };

  async function choose(source: PictureSource): Promise<void> {
    const chosen = await fetchPicture(session, source, farmId, form.getValues());
    if (chosen) form.setValue('photoId', chosen, { shouldDirty: true });
  }

  const submit = form.handleSubmit(async (draft) => {
    const leave = (): void => goBack(`/farm/${farmId}/photos`);
    if (mayWrite()) await queueDraft(session, farmId, draft).then(leave, showFailure);
  });

  function discard(): void {
    form.discardResumed?.();
    session.photoFiles.remove(photoFileName(photoId, 'full')).catch(showFailure);
  }

  if (!photoId) {
    return (
      <Screen {...frame}>
        <Blank icon="camera-outline" title={t('photos.choose')} text={t('photos.chooseHint')}>
          <PictureSources hasPicture={false} onChoose={choose} />
        </Blank>
      </Screen>
    );
  }
  return (
    <FormScreen {...frame} form={{ submit, discardResumed: form.discardResumed && discard }}>
      <Preview photoId={photoId} />
      <TagField control={control} />
      <FormText control={control} name="note" label={t('photos.note')} multiline />
      <FormPlace control={control} name="placeId" farmId={farmId} />
      <Labelled label={t('photos.replace')}>
        <PictureSources hasPicture onChoose={choose} />
      </Labelled>
    </FormScreen>
  );
}

function Preview({ photoId }: { photoId: string }): ReactElement {
  const { t } = useTranslation();
  return <Picture uri={usePicture(photoId, 'full').data} label={t('photos.photo')} fit="contain" />;
}

function TagField({ control }: { control: Control<PhotoDraft> }): ReactElement {
  const { t } = useTranslation();
  const { value, onChange } = useController({ control, name: 'tags' }).field;
  const label = t('photos.tags');
  const choices = PHOTO_TAGS.map((tag) => ({ value: tag, label: t(`photos.tag.${tag}`) }));
  const toggle = (pressed: PhotoTag): void =>
    onChange(PHOTO_TAGS.filter((tag) => value.includes(tag) !== (tag === pressed)));
  return (
    <Labelled label={label}>
      <Chips label={label} choices={choices} chosen={value} onPress={toggle} />
    </Labelled>
  );
}
