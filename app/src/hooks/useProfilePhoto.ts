import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { uploadPhotoBytes } from '@/api/files';
import { deletePhoto } from '@/api/generated/api';
import { RequestError } from '@/api/RequestError';
import { useToast } from '@/components/Toast';
import { useServices } from '@/context/ServicesContext';

import { useSetUser } from './useAccount';
import { useErrorToast } from './useErrorToast';

type PhotoAction = 'choose' | 'remove';

/** Picks and uploads the user's photo, or removes it, and reports the outcome in a toast. */
export function useProfilePhoto(): UseMutationResult<void, Error, PhotoAction> {
  const { t } = useTranslation('settings');
  const { photoPicker } = useServices();
  const setUser = useSetUser();
  const showToast = useToast();
  const showErrorToast = useErrorToast();

  async function choosePhoto(): Promise<void> {
    const bytes = await photoPicker.pickPhoto();
    if (!bytes) return;
    setUser(await uploadPhotoBytes(bytes));
    showToast({ message: t('photo.saved') });
  }

  async function removePhoto(): Promise<void> {
    setUser(await deletePhoto());
    showToast({ message: t('photo.removed') });
  }

  return useMutation({
    mutationFn: (action: PhotoAction) => (action === 'choose' ? choosePhoto() : removePhoto()),
    onError: (error) =>
      error instanceof RequestError
        ? showErrorToast(error)
        : showToast({ message: t('photo.unreadable') }),
  });
}
