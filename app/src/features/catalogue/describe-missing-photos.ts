import type { PhotoUploads } from '../photos/use-photo-uploads';

/** Why a product or a post, which needs at least one photo, cannot be saved yet. */
export function describeMissingPhotos(uploads: PhotoUploads): string | undefined {
  return uploads.photos.length === 0 ? 'Add at least one photo to save.' : uploads.disabledReason;
}
