import type { IndexDescription } from 'mongodb';

export interface ReviewDocument {
  _id: string;
  storeId: string;
  authorId: string;
  rating: number;
  text: string;
  createdAt: Date;
  updatedAt: Date;
}

export const reviewIndexes: IndexDescription[] = [
  { key: { storeId: 1, authorId: 1 }, unique: true },
  { key: { storeId: 1, rating: 1 } },
  { key: { storeId: 1, createdAt: -1, _id: -1 } },
  { key: { authorId: 1, createdAt: -1, _id: -1 } },
];
