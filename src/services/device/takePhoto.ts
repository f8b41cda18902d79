import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchCameraAsync, launchImageLibraryAsync, requestCameraPermissionsAsync } from 'expo-image-picker';
import type { PhotoSource, TakenPhoto } from '../Files';

/** Enough to read a till receipt. */
const LONGEST_SIDE = 1400;

export async function takePhoto(source: PhotoSource): Promise<TakenPhoto> {
  // The system's gallery picker needs no permission.
  if (source === 'camera' && !(await requestCameraPermissionsAsync()).granted) return 'denied';
  const { assets } = await (source === 'camera' ? launchCameraAsync : launchImageLibraryAsync)({
    mediaTypes: ['images'],
  });
  const picked = assets?.[0];
  if (!picked) return 'cancelled';

  const context = ImageManipulator.manipulate(picked.uri);
  if (Math.max(picked.width, picked.height) > LONGEST_SIDE) {
    context.resize(picked.width >= picked.height ? { width: LONGEST_SIDE } : { height: LONGEST_SIDE });
  }
  // Encoding it again also drops the GPS data.
  const image = await context.renderAsync();
  const { base64 } = await image.saveAsync({ format: SaveFormat.JPEG, compress: 0.6, base64: true });
  if (!base64) throw new Error('The photo could not be encoded');
  return { base64 };
}
