import type { ImageWidth, UploadPurpose } from '@toile/contract';

import { createId } from '../../persistence/ids.ts';
import type { UserDocument } from '../users/user-collection.ts';

const MEDIA_URL_PATTERN = /^\/media\/(stores|users)\/[0-9a-f]{24}\/(private\/)?[0-9a-f]{24}\.webp$/;

/** The URL states whether an upload is private, so serving a public one needs no query. */
export function createMediaUrl(uploader: UserDocument, purpose: UploadPurpose): string {
  const fileName = `${createId()}.webp`;
  if (purpose === 'chat' || purpose === 'order') {
    return `/media/users/${uploader._id}/private/${fileName}`;
  }
  if (purpose === 'avatar' || uploader.storeId === null) {
    return `/media/users/${uploader._id}/${fileName}`;
  }
  return `/media/stores/${uploader.storeId}/${fileName}`;
}

export function isMediaUrl(url: string): boolean {
  return MEDIA_URL_PATTERN.test(url);
}

/** The path of one width's file, relative to the media directory. */
export function getMediaFilePath(url: string, width: ImageWidth): string {
  return url.replace('/media/', '').replace('.webp', `-${width}.webp`);
}
