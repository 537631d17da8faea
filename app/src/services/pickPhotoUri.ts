import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

const photoSize = 512;

/** Lets the user pick and crop a photo. Returns the URI of a small square JPEG, or null. */
export async function pickPhotoUri(): Promise<string | null> {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: 'images',
    allowsEditing: true,
    aspect: [1, 1],
  });
  const [asset] = assets ?? [];
  if (!asset) return null;

  // The crop tool of iOS does not guarantee a square.
  const side = Math.min(asset.width, asset.height);
  const originX = Math.floor((asset.width - side) / 2);
  const originY = Math.floor((asset.height - side) / 2);
  const image = await ImageManipulator.manipulate(asset.uri)
    .crop({ originX, originY, width: side, height: side })
    .resize({ width: Math.min(side, photoSize) })
    .renderAsync();
  const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: 0.85 });
  return uri;
}
