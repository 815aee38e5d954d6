import { z } from 'zod';
import type { Session } from '@/auth/store';
import { photoFileName } from '@/core/photos';
import { LIMITS } from '@/core/limits';
import { PHOTO_TAGS } from '@/core/records/entities';
import * as field from '@/core/records/fields';
import { missedPicture, pickPicture, type PictureSource } from '@/device/pictures';
import { keptFormKey } from '@/features/saving/useKeptForm';

/** A photo that has not been saved yet. `photoId` is empty until there is a picture. */
export const photoDraft = z.object({
  photoId: z.string(),
  tags: z.array(z.enum(PHOTO_TAGS)),
  note: field.trimmedText(LIMITS.note),
  placeId: field.id.nullable(),
});
export type PhotoDraft = z.infer<typeof photoDraft>;

export const draftKey = (farmId: string): string => `photo/${farmId}`;

/** What the picker was opened for. It is on disk meanwhile, since the app may not survive. */
type Errand = { farmId: string } & PhotoDraft;
const ERRAND_KEY = 'pictureErrand';

/** Puts the picture, if there is one, into the farm's stored draft. */
async function finishErrand(
  { logbook, photoFiles }: Session,
  { farmId, ...draft }: Errand,
  picture: Promise<string | null>,
): Promise<boolean> {
  try {
    const uri = await picture;
    if (!uri) return false;
    await photoFiles.adopt(photoFileName(draft.photoId, 'full'), uri);
    await logbook.scratch.set(keptFormKey(draftKey(farmId)), draft);
    return true;
  } finally {
    await logbook.scratch.drop(ERRAND_KEY);
  }
}

/** Gives the new picture's `photoId`, or null if none was chosen. */
export async function fetchPicture(
  session: Session,
  source: PictureSource,
  farmId: string,
  draft: PhotoDraft,
): Promise<string | null> {
  const errand = { ...draft, farmId, photoId: session.logbook.newId() };
  await session.logbook.scratch.set(ERRAND_KEY, errand);
  return (await finishErrand(session, errand, pickPicture(source))) ? errand.photoId : null;
}

/** Gives the farm whose draft gained a picture that was taken while the app was gone. */
export async function recoverPicture(session: Session): Promise<string | null> {
  const errand = await session.logbook.scratch.get<Errand>(ERRAND_KEY);
  return errand && (await finishErrand(session, errand, missedPicture())) ? errand.farmId : null;
}

export async function queueDraft(
  { engine, logbook }: Session,
  farmId: string,
  { photoId: id, note, ...caption }: PhotoDraft,
): Promise<void> {
  const fileName = photoFileName(id, 'full');
  await engine.queuePhoto({ ...caption, id, farmId, fileName, note: note || null });
  await logbook.scratch.drop(keptFormKey(draftKey(farmId)));
}
