import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';

const sharedDirectoryName = 'shared';

/** Writes a file for the share sheet, and returns its URI. It stays until `removeCachedFiles`. */
export function writeSharedFile(fileName: string, content: ArrayBuffer): string {
  const file = new File(Paths.cache, sharedDirectoryName, fileName);
  file.create({ intermediates: true, overwrite: true });
  file.write(new Uint8Array(content));
  return file.uri;
}

/** Deletes the shared files and the members' photos. */
export async function removeCachedFiles(): Promise<void> {
  const sharedDirectory = new Directory(Paths.cache, sharedDirectoryName);
  if (sharedDirectory.exists) sharedDirectory.delete();
  await Promise.all([Image.clearDiskCache(), Image.clearMemoryCache()]);
}
