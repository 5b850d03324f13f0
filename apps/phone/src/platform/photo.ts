import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchCameraAsync, requestCameraPermissionsAsync } from 'expo-image-picker';

const MAX_SIDE = 1600;

/** A JPEG data URI, small enough to cross a weak signal, or nothing if the person backs out. It works in a browser too. */
export async function takePhoto(): Promise<string | undefined> {
  if (!(await requestCameraPermissionsAsync()).granted)
    throw new Error('This phone does not let Shootday use the camera. The photo is optional.');
  const [taken] = (await launchCameraAsync({ mediaTypes: ['images'] })).assets ?? [];
  if (!taken) return undefined;

  const editing = ImageManipulator.manipulate(taken.uri);
  if (Math.max(taken.width, taken.height) > MAX_SIDE)
    editing.resize(taken.width > taken.height ? { width: MAX_SIDE } : { height: MAX_SIDE });
  const image = await editing.renderAsync().catch(() => {
    throw new Error('That photo could not be read.');
  });
  const { base64 } = await image.saveAsync({ format: SaveFormat.JPEG, compress: 0.8, base64: true });
  return `data:image/jpeg;base64,${base64}`;
}
