import type { SavedItemKind } from '@toile/contract';
import type { IndexDescription } from 'mongodb';

export interface SavedItemDocument {
  _id: string;
  userId: string;
  kind: SavedItemKind;
  targetId: string;
  createdAt: Date;
}

export const savedItemIndexes: IndexDescription[] = [
  { key: { userId: 1, targetId: 1 }, unique: true },
  { key: { userId: 1, kind: 1, createdAt: -1, _id: -1 } },
];
