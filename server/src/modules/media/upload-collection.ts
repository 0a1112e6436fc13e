import type { Image, UploadPurpose } from '@toile/contract';
import type { IndexDescription } from 'mongodb';

export interface UploadDocument {
  /** The image's URL, relative to the API. */
  _id: string;
  ownerId: string;
  purpose: UploadPurpose;
  image: Image;
  /** The total size of its files. */
  byteCount: number;
  /** Who may read a private upload. */
  readerUserIds: string[];
  createdAt: Date;
}

export const uploadIndexes: IndexDescription[] = [{ key: { ownerId: 1, byteCount: 1 } }];
