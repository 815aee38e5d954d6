import { JPEG_QUALITY, storedFrame } from '@/core/photos';
import { COLORS } from '@/theme/tokens';

/** expo-image-manipulator resamples in JavaScript here, which freezes the page for seconds. */
export async function shrinkPicture(uri: string): Promise<string> {
  const upright = await createImageBitmap(await (await fetch(uri)).blob());
  const { width, height } = storedFrame(upright);
  const canvas = new OffscreenCanvas(width, height);
  const pen = canvas.getContext('2d')!;
  // JPEG would turn what is transparent black.
  pen.fillStyle = COLORS.paper;
  pen.fillRect(0, 0, width, height);
  pen.imageSmoothingQuality = 'high';
  pen.drawImage(upright, 0, 0, width, height);
  upright.close();
  const jpeg = await canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY });
  return URL.createObjectURL(jpeg);
}
