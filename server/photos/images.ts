import sharp, { type Sharp } from 'sharp';
import { LIMITS } from '@/core/limits';
import type { PhotoSize } from '@/core/photos';
import { ProblemError } from '@/core/problems';

const THUMBNAIL_SIDE = 480;

// Uploads are untrusted, so no decoder runs but these. SVG, for one, can name other files.
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({
  operation: ['Jpeg', 'Png', 'Webp'].map((format) => `VipsForeignLoad${format}Buffer`),
});
// No photo is read twice.
sharp.cache(false);

function refuse(): never {
  throw new ProblemError({ code: 'notImage', field: 'file' });
}

const shrink = (image: Sharp, side: number): Promise<Buffer> =>
  image.resize(side, side, { fit: 'inside', withoutEnlargement: true }).jpeg().toBuffer();

/** Upright JPEGs with no metadata, so a photo does not tell where it was taken. */
export async function prepareImages(upload: Buffer): Promise<Record<PhotoSize, Buffer>> {
  if (!upload.length) refuse();
  // Cameras often write JPEGs that draw a warning, and those are still good photos.
  const image = sharp(upload, { autoOrient: true, failOn: 'error', limitInputPixels: false });
  // This reads only the header.
  const { width, height } = await image.metadata().catch(refuse);
  if (width * height > LIMITS.photoPixels) {
    throw new ProblemError({
      code: 'tooManyPixels',
      field: 'file',
      limit: LIMITS.photoPixels / 1e6,
    });
  }
  const full = await shrink(image.flatten({ background: 'white' }), LIMITS.photoSide).catch(refuse);
  return { full, thumbnail: await shrink(sharp(full), THUMBNAIL_SIDE) };
}
