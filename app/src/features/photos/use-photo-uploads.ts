import type { UploadPurpose } from '@toile/contract';
import { useEffect, useRef, useState } from 'react';

import { useApiClient } from '../../api/api-context';
import { useDeviceServices } from '../../services/device-services';

export type PhotoUpload = { key: string } & (
  | { status: 'uploaded'; url: string; localUri?: string }
  | { status: 'uploading'; localUri: string; progress: number }
  | { status: 'failed'; localUri: string; error: unknown }
);

export interface PhotoUploads {
  photos: PhotoUpload[];
  maxCount: number;
  /** The URLs of the uploaded photos, in display order. */
  imageUrls: string[];
  isChanged: boolean;
  /** Why the form cannot be submitted yet, in the user's words. */
  disabledReason: string | undefined;
  /** With a `maxCount` of 1, replaces the photo. */
  addPhotos(localUris: string[]): void;
  retryUpload(key: string, localUri: string): void;
  removePhoto(key: string): void;
  movePhoto(key: string, targetIndex: number): void;
}

interface PhotoUploadOptions {
  purpose: UploadPurpose;
  maxCount: number;
  initialUrls?: string[];
}

function getDisabledReason(photos: PhotoUpload[]): string | undefined {
  if (photos.some(({ status }) => status === 'failed')) {
    return "Retry or remove the photo that didn't upload.";
  }
  if (photos.some(({ status }) => status === 'uploading')) return 'Uploading…';
  return undefined;
}

/** The photos of a form. They upload one at a time, so a weak connection finishes each in turn. */
export function usePhotoUploads({
  purpose,
  maxCount,
  initialUrls = [],
}: PhotoUploadOptions): PhotoUploads {
  const apiClient = useApiClient();
  const { createUuid } = useDeviceServices();
  const [initialPhotos] = useState(() =>
    initialUrls.map((url): PhotoUpload => ({ key: createUuid(), status: 'uploaded', url })),
  );
  const [photos, setPhotos] = useState(initialPhotos);
  const queueRef = useRef(Promise.resolve());
  // Removing a photo or leaving the form drops its key, so that it is not uploaded in vain.
  const [queuedKeys] = useState(() => new Set<string>());
  useEffect(() => () => queuedKeys.clear(), [queuedKeys]);

  function updatePhoto(updatedPhoto: PhotoUpload): void {
    setPhotos((current) =>
      current.map((photo) => (photo.key === updatedPhoto.key ? updatedPhoto : photo)),
    );
  }

  function enqueueUpload(key: string, localUri: string): void {
    updatePhoto({ key, localUri, status: 'uploading', progress: 0 });
    queuedKeys.add(key);
    queueRef.current = queueRef.current.then(async () => {
      if (!queuedKeys.delete(key)) return;
      let isSettled = false;
      try {
        const { url } = await apiClient.uploadPhoto(localUri, purpose, (progress) => {
          // A native progress event can arrive after the response.
          if (!isSettled) updatePhoto({ key, localUri, status: 'uploading', progress });
        });
        updatePhoto({ key, localUri, status: 'uploaded', url });
      } catch (error) {
        updatePhoto({ key, localUri, status: 'failed', error });
      } finally {
        isSettled = true;
      }
    });
  }

  return {
    photos,
    maxCount,
    imageUrls: photos.flatMap((photo) => (photo.status === 'uploaded' ? [photo.url] : [])),
    isChanged:
      photos.length !== initialPhotos.length ||
      photos.some((photo, index) => photo !== initialPhotos[index]),
    disabledReason: getDisabledReason(photos),
    addPhotos(localUris) {
      const addedPhotos = localUris.map(
        (localUri) => ({ key: createUuid(), localUri, status: 'uploading', progress: 0 }) as const,
      );
      setPhotos((current) => (maxCount === 1 ? addedPhotos : [...current, ...addedPhotos]));
      for (const { key, localUri } of addedPhotos) enqueueUpload(key, localUri);
    },
    retryUpload: enqueueUpload,
    removePhoto(key) {
      queuedKeys.delete(key);
      setPhotos((current) => current.filter((photo) => photo.key !== key));
    },
    movePhoto: (key, targetIndex) =>
      setPhotos((current) => {
        const otherPhotos = current.filter((photo) => photo.key !== key);
        otherPhotos.splice(targetIndex, 0, ...current.filter((photo) => photo.key === key));
        return otherPhotos;
      }),
  };
}
