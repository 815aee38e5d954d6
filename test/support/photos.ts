import { randomBytes } from 'node:crypto';
import sharp from 'sharp';

/** A plain green picture, ready for `.jpeg().toBuffer()` and the like. */
export const picture = (width = 64, height = 48) =>
  sharp({ create: { width, height, channels: 3, background: 'green' } });

/** A JPEG that does not compress, for when its size in bytes matters. */
export const noise = (width: number, height: number) =>
  sharp(randomBytes(width * height * 3), { raw: { width, height, channels: 3 } })
    .jpeg()
    .toBuffer();

/** An upload's body. A list becomes a repeated field. */
export async function photoForm(fields: Record<string, string | string[]>, file?: Buffer) {
  const form = new FormData();
  const bytes = file ?? (await picture().jpeg().toBuffer());
  form.append('file', new Blob([new Uint8Array(bytes)], { type: 'image/jpeg' }), 'photo.jpg');
  for (const [name, values] of Object.entries(fields)) {
    for (const value of [values].flat()) form.append(name, value);
  }
  return form;
}
