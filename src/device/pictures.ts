import * as Picker from 'expo-image-picker';
import { shrinkPicture } from './shrinkPicture';

export type PictureSource = 'camera' | 'gallery';

const LAUNCH = { camera: Picker.launchCameraAsync, gallery: Picker.launchImageLibraryAsync };

type Result = Awaited<ReturnType<typeof Picker.getPendingResultAsync>>;

async function pictureIn(result: Result): Promise<string | null> {
  const asset = result && 'assets' in result && result.assets?.[0];
  return asset ? shrinkPicture(asset.uri) : null;
}

/** The gallery needs no permission: the system's picker hands over only what is chosen. */
export const mayUseCamera = async (): Promise<boolean> =>
  (await Picker.requestCameraPermissionsAsync()).granted;

/** Gives a temporary JPEG that is ready to store, or null if nothing was chosen. */
export const pickPicture = async (source: PictureSource): Promise<string | null> =>
  pictureIn(await LAUNCH[source]({ mediaTypes: 'images' }));

/** Android may end the app behind the camera. This gives the picture that it then missed. */
export const missedPicture = async (): Promise<string | null> =>
  pictureIn(await Picker.getPendingResultAsync());
