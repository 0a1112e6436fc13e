import type { Post } from '@toile/contract';

import { formatLongDate } from '../../features/formatting/dates';

export function getPostTitle({ caption, createdAt }: Post): string {
  return caption || `Post of ${formatLongDate(createdAt)}`;
}
