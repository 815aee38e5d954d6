import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { JPEG_QUALITY, storedFrame } from '@/core/photos';

/** Gives a temporary JPEG of any picture: upright, and no larger than photos are stored. */
export async function shrinkPicture(uri: string): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  // The picker's own width and height can be missing, or from before the picture was turned.
  const upright = await context.renderAsync();
  const shrunk = await context.resize(storedFrame(upright)).renderAsync();
  const saved = await shrunk.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  // The garbage collector does not see how much memory these hold.
  for (const held of [context, upright, shrunk]) held.release();
  return saved.uri;
}
