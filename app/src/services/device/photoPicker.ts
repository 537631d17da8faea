import { File } from 'expo-file-system';

import { pickPhotoUri } from '../pickPhotoUri';
import type { PhotoPicker } from '../Services';

export const photoPicker: PhotoPicker = {
  pickPhoto: async () => {
    const uri = await pickPhotoUri();
    return uri === null ? null : new File(uri).arrayBuffer();
  },
};
