import type { User } from './generated/api.schemas';
import { sendRequest } from './httpClient';

// The generated functions for these routes use Blob, which React Native cannot build from bytes.

/** Sets the profile photo to a JPEG's bytes, and returns the updated user. */
export function uploadPhotoBytes(bytes: ArrayBuffer): Promise<User> {
  return sendRequest({
    url: '/account/photo',
    method: 'PUT',
    headers: { 'Content-Type': 'application/octet-stream' },
    data: bytes,
  });
}

/** Downloads a CSV export as bytes, because decoding it as text would drop the byte order mark. */
export function downloadExport(subject: 'entries' | 'settlements'): Promise<ArrayBuffer> {
  return sendRequest({ url: `/exports/${subject}`, method: 'GET', responseType: 'arraybuffer' });
}
