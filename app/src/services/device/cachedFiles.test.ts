import { File } from 'expo-file-system';
import { Image } from 'expo-image';

import { removeCachedFiles, writeSharedFile } from './cachedFiles';

jest.mock('expo-image', () => ({
  Image: { clearDiskCache: jest.fn(), clearMemoryCache: jest.fn() },
}));

const byteOrderMark = new Uint8Array([0xef, 0xbb, 0xbf]);

it('writes the bytes of a shared file unchanged', async () => {
  const uri = writeSharedFile('entries.csv', byteOrderMark.buffer);

  expect([...(await new File(uri).bytes())]).toEqual([...byteOrderMark]);
});

it('removes the shared files', async () => {
  const uri = writeSharedFile('entries.csv', byteOrderMark.buffer);

  await removeCachedFiles();

  expect(new File(uri).exists).toBe(false);
});

it('removes the cached photos', async () => {
  await removeCachedFiles();

  expect(Image.clearDiskCache).toHaveBeenCalled();
});
