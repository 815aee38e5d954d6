import { LIMITS } from './limits';

export const PHOTO_SIZES = ['full', 'thumbnail'] as const;
export type PhotoSize = (typeof PHOTO_SIZES)[number];

export const JPEG_QUALITY = 0.8;

type Frame = { width: number; height: number };

/** The frame at which a picture is stored. A small one is never enlarged. */
export function storedFrame({ width, height }: Frame): Frame {
  const scale = Math.min(1, LIMITS.photoSide / Math.max(width, height));
  const side = (pixels: number): number => Math.max(1, Math.round(pixels * scale));
  return { width: side(width), height: side(height) };
}

/** Where the server gives a photo. */
export const photoPath = (id: string, size: PhotoSize): string =>
  size === 'full' ? `/photos/${id}` : `/photos/${id}/${size}`;

/** What a phone calls a photo's file. */
export const photoFileName = (id: string, size: PhotoSize): string => `${id}.${size}.jpg`;

export const photoIdOf = (fileName: string): string => fileName.slice(0, fileName.indexOf('.'));
